import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { exportPayments } from './payments-export.service.js';
import { getRefundCase, listRefundCases, settleRefund } from './refunds.service.js';
import { decideSlip } from './slip-decisions.service.js';
import { getSlipReview, listSlipQueue } from './slip-queue.service.js';
import {
  dateRangeSchema,
  queuedSlipSchema,
  refundCaseSchema,
  refundQuerySchema,
  refundSettlementSchema,
  slipRejectionSchema,
  slipReviewSchema,
} from './staff-payments.schemas.js';

const slipParamsSchema = z.strictObject({ slipId: idSchema });
const refundParamsSchema = z.strictObject({ refundId: idSchema });

export const staffPaymentRoutes = [
  defineRoute({
    operationId: 'listSlipQueue',
    summary: 'Lists pending slips: deposits by job start, then balances',
    method: 'get',
    path: '/staff-api/slips',
    tags: ['Payments'],
    access: ['staff'],
    query: pageQuerySchema,
    response: createPageSchema(queuedSlipSchema),
    handle: ({ context, query }) => listSlipQueue(context, query),
  }),
  defineRoute({
    operationId: 'getSlipReview',
    summary: 'Returns a slip with its expected amount, bank reference and reuses',
    method: 'get',
    path: '/staff-api/slips/{slipId}',
    tags: ['Payments'],
    access: ['staff'],
    params: slipParamsSchema,
    response: slipReviewSchema,
    handle: ({ context, params }) => getSlipReview(context, params.slipId),
  }),
  defineRoute({
    operationId: 'approveSlip',
    summary: 'Approves a pending slip, which confirms or closes its booking',
    method: 'post',
    path: '/staff-api/slips/{slipId}/approve',
    tags: ['Payments', 'Bookings', 'Attention'],
    access: ['staff'],
    params: slipParamsSchema,
    handle: ({ context, user, params }) =>
      decideSlip(context, user, params.slipId, { status: 'approved' }),
  }),
  defineRoute({
    operationId: 'rejectSlip',
    summary: 'Rejects a pending slip with a reason',
    method: 'post',
    path: '/staff-api/slips/{slipId}/reject',
    tags: ['Payments', 'Bookings', 'Attention'],
    access: ['staff'],
    params: slipParamsSchema,
    body: slipRejectionSchema,
    handle: ({ context, user, params, body }) =>
      decideSlip(context, user, params.slipId, { status: 'rejected', ...body }),
  }),
  defineRoute({
    operationId: 'listRefundCases',
    summary: 'Lists open refund cases, oldest first, or settled ones, newest first',
    method: 'get',
    path: '/staff-api/refunds',
    tags: ['Refunds'],
    access: ['staff'],
    query: refundQuerySchema,
    response: createPageSchema(refundCaseSchema),
    handle: ({ context, query }) => listRefundCases(context, query),
  }),
  defineRoute({
    operationId: 'getRefundCase',
    summary: 'Returns a refund case with its slip',
    method: 'get',
    path: '/staff-api/refunds/{refundId}',
    tags: ['Refunds'],
    access: ['staff'],
    params: refundParamsSchema,
    response: refundCaseSchema,
    handle: ({ context, params }) => getRefundCase(context, params.refundId),
  }),
  defineRoute({
    operationId: 'settleRefund',
    summary: 'Records a refund transfer or declines the refund',
    method: 'post',
    path: '/staff-api/refunds/{refundId}/settle',
    tags: ['Refunds', 'Attention'],
    access: ['staff'],
    params: refundParamsSchema,
    body: refundSettlementSchema,
    handle: ({ context, user, params, body }) => settleRefund(context, user, params.refundId, body),
  }),
  defineRoute({
    operationId: 'exportPayments',
    summary: 'Exports the payments of a date range as CSV',
    method: 'get',
    path: '/staff-api/payments/export',
    tags: ['Files'],
    access: ['staff'],
    query: dateRangeSchema,
    response: 'text/csv',
    handle: ({ context, user, query }) => exportPayments(context, user, query),
  }),
];
