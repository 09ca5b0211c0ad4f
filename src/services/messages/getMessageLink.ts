import {getWhatsAppLink} from '@kilau/domain';

export type MessageChannel = 'whatsApp' | 'sms';

interface MessageLinkOptions {
  channel: MessageChannel;
  /** International digits without `+`. */
  phone: string;
  text: string;
  /** The value of `Platform.OS`. */
  operatingSystem: string;
}

export function getMessageLink({
  channel,
  phone,
  text,
  operatingSystem,
}: MessageLinkOptions): string {
  if (channel === 'whatsApp') {
    return getWhatsAppLink(phone, text);
  }
  // iOS Messages reads the body after `&`, where Android follows RFC 5724.
  const separator = operatingSystem === 'ios' ? '&' : '?';
  return `sms:+${phone}${separator}body=${encodeURIComponent(text)}`;
}
