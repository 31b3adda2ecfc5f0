// Counts renders as React's own developer tools do. React looks for the hook as it loads, so import this first.

/** React's tags for a function, a class, a forwardRef and a simple memo, and its flag for one that it ran. */
const COMPONENT_TAGS = [0, 1, 11, 15];
const PERFORMED_WORK = 1;

let count = 0;

function countUnder(parent) {
  // React shares the children that it did not go into with the last tree.
  if (parent.child === parent.alternate?.child) return;
  for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
    if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK) count += 1;
    countUnder(fiber);
  }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_renderer, root) => countUnder(root.current),
};

/** How many times a component, the app's or a library's, has rendered and been committed. */
export const renderCount = () => count;
