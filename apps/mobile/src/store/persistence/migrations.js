// Step N takes stored bags from format N to N + 1. A released step is never changed or removed.
export default [];
