import { removeCommand } from './remove-command';

it('ignores the rejection of a command that has already left the queue', () => {
  const content = { commands: [{ id: 'newer-move' }], notices: [] };
  const rejection = { message: 'Conflict', replaceCommand: () => [] };

  expect(removeCommand(content, { id: 'removed-move' }, rejection)).toEqual(content);
});
