import { defineReceiptTable } from '../users/receipt-table.ts';

export const kalReceipts = defineReceiptTable('kal_receipts');
export const milestoneReceipts = defineReceiptTable('milestone_receipts');
