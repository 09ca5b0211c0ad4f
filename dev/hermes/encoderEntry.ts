import {encodeDocument} from '../../src/services/printing/encode';
import {SAMPLE_DOCUMENT} from './sampleDocument';

declare function print(text: string): void;

print(JSON.stringify(Array.from(encodeDocument(SAMPLE_DOCUMENT, '58'))));
