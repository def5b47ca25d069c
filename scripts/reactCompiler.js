// Shared by Babel and Vite. The React Compiler memoises what is redrawn during play.
// Forms stay outside it: react-hook-form changes its objects in place, which the compiler cannot see.
module.exports = {
  test: /src.(screens.LiveMatch|components.(LineupBoard|prompts)|design-system.sports).\w+\.tsx?$/,
  plugins: ['babel-plugin-react-compiler'],
};
