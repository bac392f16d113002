import { useContext } from 'react';

import { ColorSchemeContext } from './theme';

// Colors of the drawn mountain, by day and by night. No text is set on them.
// `slopes` runs from the valley floor (index 0) to the snow line.
const LANDSCAPES = {
  light: {
    sky: '#CFE3F3',
    sun: '#FFF3C4',
    cloud: '#FFFFFF',
    star: 'transparent',
    farRange: '#A3BBD7',
    nearRange: '#7F9CC2',
    snow: '#FBFDFF',
    snowShade: '#D3E1EF',
    rock: '#8B95A5',
    rockShade: '#6C7789',
    fir: '#3F6B55',
    firShade: '#2F5545',
    timber: '#8A5A3A',
    timberShade: '#5E3B27',
    wall: '#FFFDEF',
    roof: '#BD462A',
    window: '#2D4769',
    water: '#7FB2D6',
    trail: '#FBF3D8',
    trailEdge: '#A8946A',
    // prettier-ignore
    slopes: [
      '#CFDB9E', '#C3D596', '#B5CD8F', '#A6C389', '#98BA86', '#8BB084', '#96B78A', '#A8C192',
      '#BAC99A', '#C9CEA0', '#CFCBA5', '#C8C2AA', '#BDBBB2', '#B4B9BF', '#C0CAD6', '#D6E1EC',
      '#FBFDFF',
    ],
  },
  dark: {
    sky: '#0E1830',
    sun: '#F4F0E1',
    cloud: '#22344F',
    star: '#D1E3F1',
    farRange: '#1C2C4A',
    nearRange: '#2A3F63',
    snow: '#8CA1C2',
    snowShade: '#6C82A6',
    rock: '#566279',
    rockShade: '#232C3D',
    fir: '#3B6656',
    firShade: '#294C42',
    timber: '#7A563D',
    timberShade: '#46301F',
    wall: '#B9C2D0',
    roof: '#A8432B',
    window: '#FFD67A',
    water: '#3B6A94',
    trail: '#B9B398',
    trailEdge: '#141D2B',
    // prettier-ignore
    slopes: [
      '#27402F', '#233B2E', '#1F362D', '#1B312B', '#182D2A', '#152928', '#1A2F2D', '#213532',
      '#283B37', '#2F403C', '#343F42', '#353E4A', '#384255', '#3E4A61', '#495974', '#5A6D8C',
      '#8CA1C2',
    ],
  },
};

export function useLandscapeColors() {
  return LANDSCAPES[useContext(ColorSchemeContext)];
}
