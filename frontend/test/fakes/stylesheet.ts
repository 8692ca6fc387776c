// Metro compiles the style sheet, so class names have no effect under Jest.
export {};
