import fastifyMultipart from '@fastify/multipart';
import {LIMITS} from '@kilau/domain';
import type {FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {ApiError} from '../../errors';
import {listBranches} from '../branches/repository';
import {CUSTOMER_COLUMN_TITLES, parseCustomer} from './customerColumns';
import {importCustomers} from './importCustomers';
import {importServices} from './importServices';
import {parseRows} from './parseRows';
import {parseServiceRows} from './parseServiceRows';
import {readTable} from './readTable';
import {
  customerImportSchema,
  importQuerySchema,
  serviceImportSchema,
} from './schemas';
import {getServiceColumnTitles} from './serviceColumns';

const DESCRIPTION =
  'The body is multipart/form-data with a CSV or XLSX `file`.';
/** Room for the multipart boundaries and headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 10_000;

// The file is uploaded and parsed between two short transactions, so it holds
// neither a connection nor the business's write lock.
export const importRoutes: FastifyPluginAsyncZod = async app => {
  await app.register(fastifyMultipart, {
    limits: {fileSize: LIMITS.importBytes, files: 1, parts: 10},
    throwFileSizeLimit: false,
  });

  app.post(
    '/imports/customers',
    {
      config: {rateLimit: {}},
      schema: {
        summary: 'Import customers',
        description: DESCRIPTION,
        querystring: importQuerySchema,
        response: {200: customerImportSchema},
      },
    },
    async request => {
      const {dryRun} = request.query;
      await app.database.runAsOwner(request.user, 'read', async () => {});
      const content = await readUpload(request);
      const table = await readTable(content, CUSTOMER_COLUMN_TITLES, ['name']);
      const parsedTable = parseRows(table, parseCustomer);
      return app.database.runAsOwner(
        request.user,
        dryRun ? 'read' : 'write',
        transaction => importCustomers(transaction, parsedTable, dryRun),
      );
    },
  );

  app.post(
    '/imports/services',
    {
      config: {rateLimit: {}},
      schema: {
        summary: 'Import services',
        description: DESCRIPTION,
        querystring: importQuerySchema,
        response: {200: serviceImportSchema},
      },
    },
    async request => {
      const {dryRun} = request.query;
      const branches = await app.database.runAsOwner(
        request.user,
        'read',
        listBranches,
      );
      const content = await readUpload(request);
      const table = await readTable(content, getServiceColumnTitles(branches), [
        'name',
        'price',
        'unit',
      ]);
      const parsedTable = parseServiceRows(table, branches);
      return app.database.runAsOwner(
        request.user,
        dryRun ? 'read' : 'write',
        transaction => importServices(transaction, parsedTable, dryRun),
      );
    },
  );
};

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const bodyLength = Number(request.headers['content-length']);
  if (bodyLength > LIMITS.importBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createOversizedError();
  }
  const upload = await readFilePart(request).catch(() => null);
  if (!upload) {
    throw new ApiError(400, 'invalid_request', DESCRIPTION);
  }
  if (upload.isTruncated) {
    throw createOversizedError();
  }
  return upload.content;
}

async function readFilePart(request: FastifyRequest) {
  const part = await request.file();
  return (
    part && {content: await part.toBuffer(), isTruncated: part.file.truncated}
  );
}

function createOversizedError(): ApiError {
  return new ApiError(
    413,
    'import_file_too_large',
    `The file exceeds ${LIMITS.importBytes} bytes.`,
  );
}
