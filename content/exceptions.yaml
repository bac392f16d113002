# Faults that the content check accepts, one a line and at most 30. See docs/content.md.
# - { item: <id>, rule: <rule id>, text: <form>, evidence: "<why the form is right>" }
