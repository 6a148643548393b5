import parsePdf from 'pdf-parse';

export async function downloadExport(server, member, operation, query) {
  const search = new URLSearchParams(query).toString();
  const response = await fetch(`${server.url}/operations/${operation.id}/export?${search}`, {
    headers: { Authorization: `Bearer ${member.token}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { bytes, headers: response.headers, status: response.status };
}

/** The text of every page, with each run of whitespace as one space. */
export async function extractPdfText(bytes) {
  const { text } = await parsePdf(new Uint8Array(bytes));
  return text.replaceAll(/\s+/g, ' ');
}
