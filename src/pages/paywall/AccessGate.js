import { useProgress } from '../../hooks/useProgress';
import { canOpen } from '../../rules/access';
import NotFoundPage from '../errors/NotFoundPage';
import PaywallPage from './PaywallPage';

/**
 * Guards the screen of a lesson or dialogue, however it was reached. The paywall stands in for
 * locked `content`, so a purchase leads straight into it.
 */
const AccessGate = ({ content, children }) => {
  const settings = useProgress((state) => state.settings);

  if (!content) {
    return <NotFoundPage />;
  }
  return canOpen(content, settings) ? children : <PaywallPage />;
};

export default AccessGate;
