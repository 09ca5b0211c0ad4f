import {expect, it} from 'vitest';
import {encodeDocument} from '../../src/services/printing/encode';
import {runOnHermes} from './runOnHermes';
import {SAMPLE_DOCUMENT} from './sampleDocument';

it(
  'encodes the same bytes on the Hermes VM as on Node',
  {timeout: 300_000},
  () => {
    const hermesBytes = JSON.parse(runOnHermes('dev/hermes/encoderEntry.ts'));

    expect(hermesBytes).toEqual(
      Array.from(encodeDocument(SAMPLE_DOCUMENT, '58')),
    );
  },
);
