// Node has crypto.getRandomValues already.
export {};
