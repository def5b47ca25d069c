// Lingui's transformer, with two steps that keep a release's bytecode small.
const fs = require('node:fs');
const path = require('node:path');
const lingui = require('@lingui/metro-transformer/react-native');
const { root } = require('./run');

/** Libraries that count on tree shaking, which Metro lacks: the module that exports it all, and the packages that import it. */
const LIBRARIES = {
  valibot: {
    entry: 'dist/index.mjs',
    importers: ['@hookform/resolvers/valibot'],
  },
  fflate: { entry: 'esm/browser.js', importers: ['read-excel-file/modules'] },
  'react-hook-form': {
    entry: 'dist/index.esm.mjs',
    importers: ['@hookform/resolvers/dist', '@hookform/resolvers/valibot'],
  },
  'read-excel-file': { entry: 'universal/index.js', importers: [] },
  uuid: { entry: 'dist/index.js', importers: [] },
};

const entryOf = library =>
  path.join('node_modules', library, LIBRARIES[library].entry);

const wordsIn = source => source.match(/[\w$]+/g);

/** Every word in the files that mention a library, and so every export that they can use. */
const wordsNear = library =>
  new Set(
    ['src', ...LIBRARIES[library].importers.map(name => `node_modules/${name}`)]
      .flatMap(folder =>
        fs
          .readdirSync(path.join(root, folder), { recursive: true })
          .filter(file => /\.(m?js|tsx?)$/.test(file))
          .map(file => fs.readFileSync(path.join(root, folder, file), 'utf8')),
      )
      .filter(source => source.includes(library))
      .flatMap(wordsIn),
  );

function usedExports(library) {
  const words = wordsNear(library).add('default');
  const entry = fs.readFileSync(path.join(root, entryOf(library)), 'utf8');
  return [...new Set(wordsIn(entry))].filter(name => words.has(name));
}

function unexport(statement, kept) {
  const { node } = statement;
  const declared = Object.keys(statement.getOuterBindingIdentifiers());
  if (!node.declaration) {
    node.specifiers = node.specifiers.filter(({ exported }) =>
      kept.includes(exported.name),
    );
    if (node.specifiers.length === 0) {
      statement.remove();
    }
  } else if (!declared.some(name => kept.includes(name))) {
    statement.replaceWith(node.declaration);
  }
}

const isPure = value =>
  value.isPure() ||
  value.node?.leadingComments?.some(note => note.value.includes('__PURE__'));

const isUnused = ({ referencePaths, constant, path: declaration }) =>
  constant &&
  referencePaths.every(use => use.isDescendant(declaration)) &&
  (declaration.isFunctionDeclaration() ||
    (declaration.isVariableDeclarator() &&
      declaration.get('id').isIdentifier() &&
      isPure(declaration.get('init'))));

const keepExports = names => ({
  visitor: {
    Program(program) {
      program
        .get('body')
        .filter(statement => statement.isExportNamedDeclaration())
        .forEach(statement => unexport(statement, names));
      let unused;
      do {
        program.scope.crawl();
        unused = Object.values(program.scope.bindings).filter(isUnused);
        unused.forEach(binding => binding.path.remove());
      } while (unused.length > 0);
    },
  },
});

/** A catalogue is one string of JSON, and a single accent would make Hermes store all of it at twice the size. */
const escapeAccents = {
  visitor: {
    StringLiteral({ node }) {
      node.value = node.value.replace(
        /[\u0080-\uffff]/g,
        letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
      );
    },
  },
};

function pluginsFor(filename) {
  const library = Object.keys(LIBRARIES).find(
    name => filename === entryOf(name),
  );
  if (library) {
    return [keepExports(usedExports(library))];
  }
  return filename.endsWith('.po') ? [escapeAccents] : [];
}

exports.transform = ({ plugins = [], ...file }) =>
  lingui.transform({
    ...file,
    plugins: [
      ...plugins,
      ...(file.options.dev ? [] : pluginsFor(file.filename)),
    ],
  });

exports.getCacheKey = () => Object.keys(LIBRARIES).map(usedExports).join();
