# Faults that the content check accepts, one a line and at most 30. See docs/content.md.
# - { item: <id>, rule: <rule id>, text: <form>, evidence: "<why the form is right>" }
- { item: gram, rule: meaning, text: gram, evidence: 'The dictionary glosses duatschien grams as zweihundert Gramm; grams has a news count of 95.' }
