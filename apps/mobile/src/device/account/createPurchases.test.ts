import * as StoreKit from 'expo-iap';
import { createPurchases } from './createPurchases.ts';

jest.mock('expo-iap', () => ({
  ErrorCode: { UserCancelled: 'user-cancelled', DeferredPayment: 'deferred-payment' },
  initConnection: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  fetchProducts: jest.fn(),
}));

beforeEach(() => {
  StoreKit.initConnection.mockResolvedValue(true);
  StoreKit.finishTransaction.mockClear();
});

it('returns the signed transaction without finishing it', async () => {
  StoreKit.requestPurchase.mockResolvedValue({ purchaseToken: 'signed' });
  const result = await createPurchases().purchaseProduct('product', 'user');
  expect(result).toMatchObject({ status: 'purchased', transaction: { signedTransaction: 'signed' } });
  expect(StoreKit.finishTransaction).not.toHaveBeenCalled();
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('maps the error code %s to the status %s', async (code, status) => {
  StoreKit.requestPurchase.mockRejectedValue({ code });
  expect(await createPurchases().purchaseProduct('product', 'user')).toEqual({ status });
});

it('connects again after a failed connection', async () => {
  const purchases = createPurchases();
  StoreKit.initConnection.mockRejectedValueOnce(new Error('Offline'));
  StoreKit.fetchProducts.mockResolvedValue([{ id: 'product', displayPrice: '9,99 €', price: 9.99, currency: 'EUR' }]);
  await expect(purchases.loadProducts(['product'])).rejects.toThrow('Offline');
  expect(await purchases.loadProducts(['product'])).toEqual([
    { productId: 'product', displayPrice: '9,99 €', price: 9.99, currencyCode: 'EUR' },
  ]);
});
