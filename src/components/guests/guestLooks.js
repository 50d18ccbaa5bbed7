import ComputerIcon from '@hugeicons/core-free-icons/ComputerIcon';
import CubeIcon from '@hugeicons/core-free-icons/CubeIcon';
import FlashIcon from '@hugeicons/core-free-icons/FlashIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import ReloadIcon from '@hugeicons/core-free-icons/ReloadIcon';
import ShutDownIcon from '@hugeicons/core-free-icons/ShutDownIcon';
import StopIcon from '@hugeicons/core-free-icons/StopIcon';

export const typeLooks = {
  qemu: { icon: ComputerIcon, tone: 'accent' },
  lxc: { icon: CubeIcon, tone: 'container' },
};

export const actionLooks = {
  start: { icon: PlayIcon, tone: 'good' },
  resume: { icon: PlayIcon, tone: 'good' },
  shutdown: { icon: ShutDownIcon, tone: 'text' },
  reboot: { icon: ReloadIcon, tone: 'text' },
  stop: { icon: StopIcon, tone: 'danger' },
  forceStop: { icon: StopIcon, tone: 'danger' },
  reset: { icon: FlashIcon, tone: 'danger' },
};
