# Faults that the content check accepts, one a line and at most 30. See docs/content.md.
# - { item: <id>, rule: <rule id>, text: <form>, evidence: "<why the form is right>" }
- { item: gram, rule: meaning, text: gram, evidence: 'The dictionary glosses duatschien grams as zweihundert Gramm; grams has a news count of 95.' }
- { item: entras, rule: stress, text: entras, evidence: 'The human mark fits the verb form ti entras; tras and atras are marked on the last syllable.' }
- { item: grischun, rule: stress, text: grischun, evidence: 'The same source stresses the last syllable of some 180 other words in -un.' }
