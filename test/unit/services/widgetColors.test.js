import appJson from '../../../app.json';
import { PALETTES } from '../../../src/theme/palettes';
import createTargetConfig from '../../../targets/widgets/expo-target.config';

const { colors } = createTargetConfig(appJson.expo);

test.each(Object.keys(colors))("the widgets' %s colour equals the theme's token", (name) => {
  expect(colors[name]).toEqual({ light: PALETTES.light[name], dark: PALETTES.dark[name] });
});
