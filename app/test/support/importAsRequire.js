// A Babel plugin that does for Jest what Metro does for the app: `import()` becomes a late `require`.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      );
    },
  },
});
