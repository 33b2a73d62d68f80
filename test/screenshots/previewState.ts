export const saveRecord = (page, collectionName, record) =>
  page.evaluate(([name, value]) => window.preview.runtime.store.saveRecord(name, value), [collectionName, record]);

export const saveAccount = (page, account) =>
  page.evaluate((value) => window.preview.runtime.store.saveValue('account', value), account);

export const setOnline = (page, isOnline) =>
  page.evaluate((value) => window.preview.device.system.isOnline.setValue(value), isOnline);
