/** Reloads once the preview has copied its database to IndexedDB, which it does asynchronously. */
export async function reloadApp(page) {
  await page.evaluate(
    () =>
      new Promise(resolve => {
        // A read completes after every earlier write to its store. The names are idb-keyval's defaults.
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          target.result
            .transaction('keyval')
            .objectStore('keyval')
            .count().onsuccess = () => resolve();
        };
      }),
  );
  await page.reload();
}
