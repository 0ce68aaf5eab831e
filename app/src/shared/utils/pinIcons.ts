import DoorIcon from 'lucide-react-native/icons/door-open';
import StoreIcon from 'lucide-react-native/icons/store';
import { InfoIcon } from '../../assets/icons';

export const PIN_ICONS = {
  room: DoorIcon,
  booth: StoreIcon,
  service: InfoIcon,
};
