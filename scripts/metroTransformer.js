// Lingui's transformer, with two steps that keep a release's bytecode small.
const fs = require('node:fs');
const path = require('node:path');
const lingui = require('@lingui/metro-transformer/react-native');
const { root } = require('./run');

/** Libraries that come as one module and count on tree shaking, which Metro lacks, with the folders that import them. */
const IMPORTERS = {
  valibot: ['src', 'node_modules/@hookform/resolvers/valibot'],
  fflate: ['src', 'node_modules/read-excel-file/modules'],
};

/** Every word in the files that mention a library, and so every export that they can use. */
const wordsNear = library =>
  new Set(
    IMPORTERS[library]
      .flatMap(folder =>
        fs
          .readdirSync(path.join(root, folder), { recursive: true })
          .filter(file => /\.(m?js|tsx?)$/.test(file))
          .map(file => fs.readFileSync(path.join(root, folder, file), 'utf8')),
      )
      .filter(source => source.includes(library))
      .flatMap(source => source.match(/[\w$]+/g)),
  );

function usedExports(library) {
  const words = wordsNear(library);
  return Object.keys(require(library)).filter(name => words.has(name));
}

function unexport(statement, kept) {
  const { node } = statement;
  const declared = Object.keys(statement.getOuterBindingIdentifiers());
  if (!node.declaration) {
    node.specifiers = node.specifiers.filter(({ exported }) =>
      kept.includes(exported.name),
    );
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
  const library = Object.keys(IMPORTERS).find(name =>
    filename.startsWith(path.join('node_modules', name, path.sep)),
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

exports.getCacheKey = () => Object.keys(IMPORTERS).map(usedExports).join();
