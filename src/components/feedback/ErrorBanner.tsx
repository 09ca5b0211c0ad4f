import {Banner} from './Banner';
import {useAnnouncement} from './useAnnouncement';

/** The failure of the user's last action, if there is one. */
export function ErrorBanner({message}: {message: string | undefined}) {
  useAnnouncement(message);
  return message ? <Banner tone="danger" message={message} /> : null;
}
