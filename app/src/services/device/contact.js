import { openLink } from './links';

// Each answers whether an app took the link.
export const openDialler = (phone) => openLink(`tel:${phone}`);
export const openWhatsApp = (phone) => openLink(`https://wa.me/${phone.replace(/\D/g, '')}`);

/** The address is escaped, so that one holding "?" or "&" cannot add a recipient or a subject. */
export const openMail = (email) => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
