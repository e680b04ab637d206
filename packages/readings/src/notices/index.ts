export * from './alert-hit';
export * from './code-mail';
