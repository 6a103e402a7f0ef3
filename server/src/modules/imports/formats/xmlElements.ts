import { DOMImplementation, type Document, type Element, type Node } from '@xmldom/xmldom';
import { SaxesParser } from 'saxes';
import { runParser } from './sourceRow.js';

/**
 * Calls `visitElement` with each element named in `tagNames`, as the root of its own document and
 * without namespace prefixes. One DOM of a whole file would take over ten times the file's size.
 */
export function visitXmlElements(
  text: string,
  tagNames: string[],
  visitElement: (element: Element, document: Document) => void,
): void {
  const parser = new SaxesParser();
  let document = createDocument();
  let parent: Node = document;

  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    if (parent === document && !tagNames.includes(localName)) return;
    const element = document.createElement(localName);
    for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, value);
    parent = parent.appendChild(element);
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    parent = parent.parentNode ?? document;
    if (parent !== document || !document.documentElement) return;
    visitElement(document.documentElement, document);
    parent = document = createDocument();
  });

  function appendText(content: string): void {
    if (parent !== document) parent.appendChild(document.createTextNode(content));
  }

  runParser(() => parser.write(text.trimStart()).close(), 'The file is not well-formed XML');
}

function createDocument(): Document {
  return new DOMImplementation().createDocument(null, '');
}
