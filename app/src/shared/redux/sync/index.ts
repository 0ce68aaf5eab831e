export { reconnect, syncNow } from './run';
export {
  selectOffline,
  selectRefusedStarCount,
  selectSync,
  selectWaitingCount,
} from './slice';
