import { getLocalDate, getLocalTime } from '@sorrel/domain';
import {
  Fragment,
  type ReactNode,
  useEffect,
  useSyncExternalStore,
} from 'react';
import { buildDeepLinkUrl } from '../../src/helpers/deepLink.helper';
import type { StandIns } from '../standIns/createStandIns';
import { PanelSelect } from './controls';

type Props = Pick<StandIns, 'clock' | 'links' | 'notifications'>;

const SHORTCUTS = [
  { label: 'Photo', link: 'photo' },
  { label: 'Barcode', link: 'barcode' },
  { label: 'Log weight', link: 'weight' },
] as const;

function DisplayedNotifications({
  notifications,
}: Pick<Props, 'notifications'>): ReactNode {
  const displayed = useSyncExternalStore(
    notifications.subscribe,
    () => notifications.displayed,
  );
  return displayed.map(notification => (
    <Fragment key={notification.id}>
      <p>
        <b>{notification.title}</b> {notification.body}
      </p>
      <button onClick={() => notifications.pressNotification(notification)}>
        Open
      </button>
      {notification.actionLabel && (
        <button onClick={() => notifications.pressAction(notification)}>
          {notification.actionLabel}
        </button>
      )}
    </Fragment>
  ));
}

export function NotificationsSection({
  clock,
  links,
  notifications,
}: Props): ReactNode {
  const next = useSyncExternalStore(
    notifications.subscribe,
    () => notifications.pending[0],
  );
  const timeZone = useSyncExternalStore(clock.subscribe, clock.getTimeZone);

  useEffect(
    () =>
      clock.subscribe(() =>
        notifications.deliverDueNotifications(clock.getNowMs()),
      ),
    [clock, notifications],
  );

  return (
    <section>
      <h2>Notifications and shortcuts</h2>
      <PanelSelect
        label="Notification permission"
        values={['allow', 'deny']}
        onChange={answer => notifications.resetPermission(answer)}
      />
      {next ? (
        <>
          <p>
            Next: “{next.title}”, {getLocalDate(next.atMs, timeZone)}{' '}
            {getLocalTime(next.atMs, timeZone)}
          </p>
          <button
            onClick={() =>
              clock.advanceBy(Math.max(0, next.atMs - clock.getNowMs()))
            }
          >
            Advance the clock to it
          </button>
        </>
      ) : (
        <p>No notification is scheduled.</p>
      )}
      <DisplayedNotifications notifications={notifications} />
      <p>Launcher shortcuts</p>
      {SHORTCUTS.map(({ label, link }) => (
        <button
          key={link}
          onClick={() => links.deliverUrl(buildDeepLinkUrl(link))}
        >
          {label}
        </button>
      ))}
    </section>
  );
}
