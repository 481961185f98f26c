import { OPEN_STATUSES } from '@woolgather/domain/notebook/statuses';
import { queryMembership } from '../services/billingEndpoints';
import { cacheChanged, expireAllQueries } from '../services/cache/changes';
import type { AppDependencies } from '../services/dependencies';
import { EVENT_HANDLERS } from '../services/events';
import { queryOpenEntries } from '../services/notebookEndpoints';
import type { RealtimeEventName } from '../services/realtime';
import { queryViewer } from '../services/userEndpoints';
import { watchQuery } from './cache/watchQuery';
import { seedConversation } from './chatThunks';
import { connectivityChanged } from './connectionSlice';
import type { AppStore } from './createAppStore';
import { startOutboxSender } from './outbox/outboxSender';
import { logSyncFailure, removeSavedPattern } from './patterns/copyThunks';
import { followFileChange } from './patterns/offlineFileThunks';
import { queueUnfinishedPurchases } from './purchaseThunks';
import { selectViewer } from './sessionSlice';

type Stop = () => void;

function subscribeToEvents(
  store: AppStore,
  { realtime }: AppDependencies,
): Stop[] {
  const viewerId = selectViewer(store.getState()).id;
  const subscribeToEvent = <Name extends RealtimeEventName>(name: Name) =>
    realtime.subscribe(name, payload =>
      store.dispatch(
        cacheChanged(EVENT_HANDLERS[name]?.(payload, viewerId) ?? []),
      ),
    );
  return [
    // With a weak signal the device never reports being offline, so this may be the only sign.
    realtime.subscribe('connect', () =>
      store.dispatch(connectivityChanged(true)),
    ),
    realtime.subscribe('message:new', message =>
      store.dispatch(seedConversation(message)),
    ),
    realtime.subscribe('patternFile:changed', file =>
      store.dispatch(followFileChange(file)),
    ),
    realtime.subscribe('patternFile:deleted', ({ id }) =>
      store.dispatch(removeSavedPattern(id)).catch(logSyncFailure),
    ),
    ...(Object.keys(EVENT_HANDLERS) as RealtimeEventName[]).map(
      subscribeToEvent,
    ),
    () => realtime.disconnect(),
  ];
}

/** Premium decides what many lists show. */
function watchPremium(store: AppStore): Stop {
  let wasPremium = selectViewer(store.getState()).premium;
  return store.subscribe(() => {
    if (selectViewer(store.getState()).premium !== wasPremium) {
      wasPremium = !wasPremium;
      store.dispatch(cacheChanged([expireAllQueries]));
    }
  });
}

/** Connects a store to the server: sends its outbox and, for a member, applies socket events. Returns the function that stops it. */
export function startSync(
  store: AppStore,
  dependencies: AppDependencies,
): Stop {
  const {
    realtime,
    device: { billing, connectivity },
  } = dependencies;
  const isMember = store.getState().session.viewer !== null;

  function applyConnectivity(): void {
    const isOnline = connectivity.isOnline();
    store.dispatch(connectivityChanged(isOnline));
    if (isMember && isOnline) {
      realtime.connect();
    } else if (isMember) {
      realtime.disconnect();
    }
  }

  const stops = isMember
    ? [
        ...subscribeToEvents(store, dependencies),
        billing?.subscribe(() => store.dispatch(queueUnfinishedPurchases())),
        watchPremium(store),
        watchQuery(store, queryViewer()),
        watchQuery(store, queryMembership()),
        ...OPEN_STATUSES.map(status =>
          watchQuery(store, queryOpenEntries(status)),
        ),
      ]
    : [];
  applyConnectivity();
  stops.push(
    connectivity.subscribe(applyConnectivity),
    startOutboxSender(store, dependencies),
  );
  return () => stops.forEach(stop => stop?.());
}
