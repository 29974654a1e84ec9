import { createHash } from 'node:crypto';

const PAGE = [
  '<</Type/Catalog/Pages 2 0 R>>',
  '<</Type/Pages/Kids[3 0 R]/Count 1>>',
  '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R>>',
  '<</Length 0>>\nstream\n\nendstream',
];

/** A well-formed PDF of one blank page. `trailer` adds entries to its trailer. */
export function onePagePdf(trailer = '') {
  let body = '%PDF-1.4\n';
  let index = 'xref\n0 5\n0000000000 65535 f \n';
  PAGE.forEach((object, position) => {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${index}trailer\n<</Size 5/Root 1 0 R${trailer}>>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

/** Encrypted with AES-256, and forbids editing. With an empty password, it opens freely. */
export function encryptedPdf(password: string) {
  const salt = 'saltsalt';
  const zeros = (bytes: number) => `<${'00'.repeat(bytes)}>`;
  const check =
    createHash('sha256').update(`${password}${salt}`).digest('hex') +
    Buffer.from(salt + salt).toString('hex');
  const cipher = '/Filter/Standard/V 5/R 5/Length 256/CF<</StdCF<</CFM/AESV3>>>>/StmF/StdCF/StrF/StdCF';
  const keys = `/U<${check}>/UE${zeros(32)}/O${zeros(48)}/OE${zeros(32)}/Perms${zeros(16)}`;
  return onePagePdf(`/Encrypt<<${cipher}${keys}/P -3904>>/ID[${zeros(16)}${zeros(16)}]`);
}
