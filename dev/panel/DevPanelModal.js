import { useStore } from 'zustand';

import Button from '../../src/components/Button';
import ChoiceGroup from '../../src/components/ChoiceGroup';
import Row from '../../src/components/Row';
import Section from '../../src/components/Section';
import { useActions, useProgress } from '../../src/hooks/useProgress';
import ModalShell from '../../src/modals/ModalShell';
import { useServices } from '../../src/services/ServicesContext';
import { useLanguage } from '../../src/strings/useStrings';
import { SAMPLE_LEARNER_NAMES } from '../sampleLearners';
import { BILLING_ANSWERS } from '../standIns/createLocalBilling';
import WidgetPreview from './WidgetPreview';

const CLOCK_STEPS = { '−1 day': -1, '+1 day': 1, '+7 days': 7 };

const CONTROLS = [
  { name: 'store', label: "Store's answer", values: BILLING_ANSWERS },
  { name: 'mail', label: 'Mail', values: ['off', 'on', 'refused', 'unconfirmed'] },
  { name: 'writes', label: 'Writes', values: ['succeed', 'fail'] },
];

// A named export, so that Metro defers this module until the panel opens.
export const DevPanelModal = ({ controls, onLoadSample, onClose }) => {
  const { clock } = useServices();
  const { refreshToday } = useActions();
  const today = useProgress((state) => state.today);
  const lang = useLanguage();
  const controlValues = useStore(controls);

  const moveClock = (dayCount) => {
    clock.advanceDays(dayCount);
    refreshToday();
  };

  return (
    <ModalShell title="Dev panel" onClose={onClose}>
      <Section title={`Clock: ${today}`}>
        <Row>
          {Object.entries(CLOCK_STEPS).map(([label, dayCount]) => (
            <Button
              key={label}
              label={label}
              variant="secondary"
              onPress={() => moveClock(dayCount)}
            />
          ))}
        </Row>
      </Section>
      {CONTROLS.map(({ name, label, values }) => (
        <Section key={name} title={label}>
          <ChoiceGroup
            label={label}
            options={values.map((value) => ({ value, label: value }))}
            columnCount={2}
            value={controlValues[name]}
            onChange={(value) => controls.setState({ [name]: value })}
          />
        </Section>
      ))}
      <Section title="Replace progress with a sample">
        <Row>
          {SAMPLE_LEARNER_NAMES.map((learner) => (
            <Button
              key={learner}
              label={learner}
              variant="secondary"
              onPress={() => onLoadSample({ learner, lang })}
            />
          ))}
        </Row>
      </Section>
      <Section title="Widgets">
        <WidgetPreview today={today} />
      </Section>
    </ModalShell>
  );
};
