const addresses = [];

export async function shareJsonFile(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  addresses.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function discardSharedFiles() {
  addresses.splice(0).forEach((href) => URL.revokeObjectURL(href));
}
