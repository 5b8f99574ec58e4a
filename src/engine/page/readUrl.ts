/** Reads a whole file, or gives null if it is missing or empty. `fetch` cannot read `file:` addresses. */
export function readUrl(url: string): Promise<ArrayBuffer | null> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onloadend = () => {
      // A file has no status, whether it was read or not.
      const isRead = [0, 200].includes(request.status) && request.response?.byteLength > 0;
      resolve(isRead ? request.response : null);
    };
    request.send();
  });
}
