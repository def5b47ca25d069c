// A lint rule for what Lingui's takes for code: a lower-case word, a constant, and text in markup.
// It goes by where a string ends up, and not by how it looks.
const LETTER = /\p{L}/u;
const NAMES_OF_WORDS =
  /^(advice|alternative|blank|cancel|caption|confirm|detail|error|heading|hint|label|message|note|placeholder|spoken|text|title|words|aria-label|aria-valuetext|accessibilityHint|doneText)$|[a-z](Label|Title)$/;
const TAKES_WORDS =
  /^(dotted|listInWords|paragraphs|showError|showToast|spokenList|tellOnceSaved)$/;
const PASSES_ON =
  /^(ArrayExpression|JSXExpressionContainer|LogicalExpression|SpreadElement|TSAsExpression)$/;
const SPOKEN_ATTRIBUTE = /\b(?:alt|aria-label|title)="([^"]*)"/g;
const PROSE = /\p{L} \p{L}/u;

const nameOf = node => String(node?.name ?? node?.value ?? '');

/** What a reader gets from an html template, with `{n}` for its nth value. */
const textOfMarkup = ({ quasis }) =>
  quasis
    .map(({ value, tail }, at) => value.cooked + (tail ? '' : `{${at}}`))
    .join('')
    .replace(/<style.*?<\/style>|&\w+;/gs, '')
    .replace(/<[^>]*>/g, tag =>
      [...tag.matchAll(SPOKEN_ATTRIBUTE)].map(([, text]) => text).join(),
    );

/** Whether this value is put before the coach. */
function isShown(node, source) {
  const { parent } = node;
  switch (parent.type) {
    case 'JSXElement':
    case 'JSXFragment':
      return true;
    case 'JSXAttribute':
      return NAMES_OF_WORDS.test(nameOf(parent.name));
    case 'Property':
      return (
        parent.value === node &&
        NAMES_OF_WORDS.test(nameOf(parent.key)) &&
        !/^(t|msg)$/.test(nameOf(parent.parent.parent.callee))
      );
    case 'AssignmentPattern':
      return NAMES_OF_WORDS.test(nameOf(parent.left));
    case 'VariableDeclarator':
      return source
        .getDeclaredVariables(parent)
        .flatMap(({ references }) => references)
        .some(use => use.isRead() && isShown(use.identifier, source));
    case 'CallExpression':
      return TAKES_WORDS.test(nameOf(parent.callee));
    case 'ConditionalExpression':
      return parent.test !== node && isShown(parent, source);
    case 'BinaryExpression':
      return parent.operator === '+' && isShown(parent, source);
    case 'TemplateLiteral': {
      const tag = nameOf(parent.parent.tag);
      return tag === 'html'
        ? textOfMarkup(parent).includes(`{${parent.expressions.indexOf(node)}}`)
        : tag === 't' || isShown(parent, source);
    }
    default:
      return PASSES_ON.test(parent.type) && isShown(parent, source);
  }
}

module.exports = {
  meta: {
    type: 'problem',
    messages: { stray: 'These words bypass the catalogue. Use t or msg.' },
  },
  create(context) {
    const report = node => context.report({ node, messageId: 'stray' });
    const check = (node, text) =>
      LETTER.test(text) &&
      (isShown(node, context.sourceCode) ||
        (node.parent.type === 'TSAsExpression' && PROSE.test(text))) &&
      report(node);
    return {
      'Literal[value=type(string)]': node => check(node, node.value),
      TemplateLiteral: node =>
        check(node, node.quasis.map(({ value }) => value.cooked).join('')),
      'TaggedTemplateExpression[tag.name=html]': node =>
        LETTER.test(textOfMarkup(node.quasi)) && report(node),
    };
  },
};
