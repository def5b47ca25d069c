const path = require('node:path');

// Shared by Metro, Vite and Jest. Paper asks this icon font for its inner icons.
module.exports = {
  '@react-native-vector-icons/material-design-icons': path.join(
    __dirname,
    '../src/design-system/primitives/PaperIcon.tsx',
  ),
};
