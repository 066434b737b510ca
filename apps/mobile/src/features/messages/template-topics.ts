import type { TemplateCode } from '@fach/domain/messages/message-templates';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bus from 'lucide-react-native/icons/bus';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Wrench from 'lucide-react-native/icons/wrench';

export const TOPIC_ICONS = {
  call: PhoneCall,
  startDate: CalendarDays,
  document: FileText,
  pay: Banknote,
  accommodation: BedDouble,
  transport: Bus,
  tools: Wrench,
};

export const TEMPLATE_TOPICS: Record<TemplateCode, keyof typeof TOPIC_ICONS> = {
  propose_call: 'call',
  confirm_call: 'call',
  ask_start_date: 'startDate',
  propose_start_date: 'startDate',
  confirm_start_date: 'startDate',
  request_document: 'document',
  reply_document: 'document',
  ask_pay: 'pay',
  reply_pay: 'pay',
  ask_expected_pay: 'pay',
  reply_expected_pay: 'pay',
  ask_accommodation: 'accommodation',
  reply_accommodation: 'accommodation',
  ask_room_occupancy: 'accommodation',
  reply_room_occupancy: 'accommodation',
  ask_transport: 'transport',
  reply_transport: 'transport',
  ask_tools: 'tools',
  reply_tools: 'tools',
};
