import { useLanguage, useStrings } from '../strings/useStrings';
import AppText from './AppText';
import Card from './Card';
import Deferred from './Deferred';
import Example from './Example';
import Prose from './Prose';
import RomanshText from './RomanshText';
import Table from './Table';

/** A grammar or culture note: its text, then its table and examples. */
const NoteCard = ({ note }) => {
  const strings = useStrings().lesson;
  const language = useLanguage();
  const { table, examples } = note;

  const renderCell = (cell, rowIndex) => {
    const isHeader = Boolean(table.header) && rowIndex === 0;
    return typeof cell === 'string' ? (
      <RomanshText text={cell} variant={isHeader ? 'strong' : 'body'} />
    ) : (
      <Prose text={cell[language]} variant="small" color="muted" />
    );
  };

  return (
    <>
      <AppText variant="label" color="accent">
        {strings.noteKinds[note.kind]}
      </AppText>
      <Prose
        role="heading"
        aria-level={2}
        variant="title"
        color="heading"
        text={note.titles[language]}
      />
      {note.body[language].split(/\n+/).map((paragraph) => (
        <Prose key={paragraph} text={paragraph} />
      ))}
      <Deferred>
        {table && (
          <Card>
            <Table rows={[table.header, ...table.rows].filter(Boolean)} renderCell={renderCell} />
          </Card>
        )}
        {examples.length > 0 && (
          <Card tone="note">
            {examples.map((example) => (
              <Example key={example.rm} example={example} />
            ))}
          </Card>
        )}
      </Deferred>
    </>
  );
};

export default NoteCard;
