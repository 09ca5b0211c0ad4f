import {describe, expect, it} from 'vitest';
import {getMessageLink} from '../../../src/services/messages/getMessageLink';

const message = {
  phone: '6281234567890',
  text: 'Cuci & Setrika #7',
  operatingSystem: 'android',
};

describe('getMessageLink', () => {
  it('does not cut a WhatsApp message at & or #', () => {
    expect(getMessageLink({...message, channel: 'whatsApp'})).toBe(
      'https://wa.me/6281234567890?text=Cuci%20%26%20Setrika%20%237',
    );
  });

  it('does not cut an Android SMS at & or #', () => {
    expect(getMessageLink({...message, channel: 'sms'})).toBe(
      'sms:+6281234567890?body=Cuci%20%26%20Setrika%20%237',
    );
  });

  it('separates the body of an iOS SMS with &', () => {
    expect(
      getMessageLink({...message, channel: 'sms', operatingSystem: 'ios'}),
    ).toBe('sms:+6281234567890&body=Cuci%20%26%20Setrika%20%237');
  });
});
