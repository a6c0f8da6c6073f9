import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { openDialler, openMail, openWhatsApp } from '../../services/device/contact';

const phoneOf = (lead) => lead.phone ?? lead.second_phone;
const WRITTEN_OUTCOMES = { sent: 'out', replied: 'in' };

/**
 * The ways to reach a student, each with its outcomes and the direction that they are logged in.
 * Incoming entries raise the score, so a call that the counsellor placed stays outgoing even when it is answered.
 */
export const WAYS = {
  call: {
    icon: Phone,
    channel: 'call',
    addressOf: phoneOf,
    open: openDialler,
    outcomes: { spoke: 'out', noAnswer: 'out', voicemail: 'out', calledBack: 'in' },
  },
  whatsapp: { icon: MessageCircle, channel: 'message', addressOf: phoneOf, open: openWhatsApp, outcomes: WRITTEN_OUTCOMES },
  email: { icon: Mail, channel: 'email', addressOf: (lead) => lead.email, open: openMail, outcomes: WRITTEN_OUTCOMES },
};
