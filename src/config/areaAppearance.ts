import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Area } from '../domain/types';
import type { Tone } from '../theme';

const ICONS_BY_AREA_ID: Record<string, LucideIcon> = {
  communications: MessagesSquare,
  judgment: Brain,
  ethics: ShieldCheck,
  'legal-research': Library,
  'legal-system': Landmark,
  'administrative-law': Stamp,
  bankruptcy: Wallet,
  'business-organizations': Briefcase,
  contracts: Handshake,
  'family-law': Users,
  'criminal-law': Fingerprint,
  litigation: Gavel,
  probate: ScrollText,
  'real-estate': House,
  torts: TriangleAlert,
};

/** An area that was published after this release gets a generic icon. */
export function getAreaAppearance(area: Area): { icon: LucideIcon; tone: Tone } {
  return {
    icon: ICONS_BY_AREA_ID[area.id] ?? BookOpen,
    tone: area.group === 'core' ? 'accent' : 'info',
  };
}
