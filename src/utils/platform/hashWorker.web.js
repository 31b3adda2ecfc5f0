/** @param {MessageEvent<string>} message A file's address. */
onmessage = ({ data: address }) =>
  fetch(address)
    .then((file) => file.arrayBuffer())
    .then((bytes) => crypto.subtle.digest('SHA-256', bytes))
    .then((digest) => postMessage(digest), reportError);
