import {describe, expect, it} from 'vitest';
import {getTrackingLink, getWhatsAppLink, parseTrackingToken} from './links';
import {renderMessageTemplate} from './template';

describe('renderMessageTemplate', () => {
  it('fills placeholders', () => {
    expect(
      renderMessageTemplate('Hi {customer}, order {order_no} is ready', {
        customer: 'Sari',
        order_no: '7',
      }),
    ).toBe('Hi Sari, order 7 is ready');
  });

  it('leaves unknown placeholders as typed', () => {
    expect(
      renderMessageTemplate('{nama} {constructor}', {customer: 'Sari'}),
    ).toBe('{nama} {constructor}');
  });

  it('does not expand a placeholder or a pattern inside a value', () => {
    expect(
      renderMessageTemplate('{customer}', {
        customer: '{total} $&',
        total: 'Rp1',
      }),
    ).toBe('{total} $&');
  });
});

describe('links', () => {
  it('keeps & and # in the text of a WhatsApp link', () => {
    const link = new URL(getWhatsAppLink('6281234567890', 'Cuci & Setrika #7'));
    expect(link.searchParams.get('text')).toBe('Cuci & Setrika #7');
  });

  it('reads the token back from a tracking link', () => {
    const token = '0123456789abcdef0123456789abcdef';
    expect(
      parseTrackingToken(getTrackingLink('https://pos.example.com/', token)),
    ).toBe(token);
  });

  it('finds no token in another QR code', () => {
    expect(parseTrackingToken('https://example.com/t/menu')).toBeNull();
  });
});
