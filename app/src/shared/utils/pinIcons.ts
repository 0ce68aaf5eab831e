import { DoorIcon, InfoIcon, StoreIcon } from '../../assets/icons';

export const PIN_ICONS = {
  room: DoorIcon,
  booth: StoreIcon,
  service: InfoIcon,
};
