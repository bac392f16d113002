id: village-feast
chapterId: culture
titles:
  en: The village feast
  de: Das Dorffest
  it: La festa del paese
  fr: La fête du village
setting:
  en: It is the day of the *perdanonza*. Paul, who has been learning Romansh for a year, watches the procession with his neighbour Barla.
  de: Heute ist *perdanonza*. Paul, der seit einem Jahr Romanisch lernt, schaut mit seiner Nachbarin Barla der Prozession zu.
  it: È il giorno della *perdanonza*. Paul, che studia il romancio da un anno, guarda la processione con la sua vicina Barla.
  fr: C'est le jour de la *perdanonza*. Paul, qui apprend le romanche depuis un an, regarde la procession avec sa voisine Barla.
lines:
  - speaker: Barla
    rm: Audas ti ils zenns, Paul? Ussa vegn la processiun!
    meanings:
      en: Can you hear the bells, Paul? Here comes the procession!
      de: Hörst du die Glocken, Paul? Jetzt kommt die Prozession!
      it: Senti le campane, Paul? Ora arriva la processione!
      fr: Tu entends les cloches, Paul ? Voilà la procession !
  - speaker: Paul
    rm: Tgei bials costums! Mo pertgei ha la bandiera ina ruosna?
    meanings:
      en: What beautiful costumes! But why does the flag have a hole in it?
      de: Was für schöne Trachten! Aber warum hat die Fahne ein Loch?
      it: Che bei costumi! Ma perché la bandiera ha un buco?
      fr: Quels beaux costumes ! Mais pourquoi le drapeau a-t-il un trou ?
  - speaker: Barla
    rm: Ei era ina gada in drag che haveva adina fom.
    meanings:
      en: Once upon a time there was a dragon who was always hungry.
      de: Es war einmal ein Drache, der immer Hunger hatte.
      it: C'era una volta un drago che aveva sempre fame.
      fr: Il était une fois un dragon qui avait toujours faim.
  - speaker: Paul
    rm: In drag? Cheu en nies vitg?
    meanings:
      en: A dragon? Here in our village?
      de: Ein Drache? Hier in unserem Dorf?
      it: Un drago? Qui nel nostro paese?
      fr: Un dragon ? Ici, dans notre village ?
  - speaker: Barla
    rm: Gie! In di eis el cumparius amiez la fiasta.
    meanings:
      en: Yes! One day he appeared in the middle of the feast.
      de: Ja! Eines Tages erschien er mitten im Fest.
      it: Sì! Un giorno è comparso nel mezzo della festa.
      fr: Oui ! Un jour, il est apparu au milieu de la fête.
  - speaker: Paul
    rm: E lu ha el magliau la bandiera?
    meanings:
      en: And then he ate the flag?
      de: Und dann hat er die Fahne gefressen?
      it: E poi ha mangiato la bandiera?
      fr: Et alors, il a mangé le drapeau ?
  - speaker: Barla
    rm: Mo in toc. Lu ha mia tatta surviu capuns ad el.
    meanings:
      en: Only a piece. Then my grandmother served him capuns.
      de: Nur ein Stück. Dann hat ihm meine Grossmutter Capuns serviert.
      it: Solo un pezzo. Poi mia nonna gli ha servito i capuns.
      fr: Juste un morceau. Puis ma grand-mère lui a servi des capuns.
  - speaker: Paul
    rm: Ina biala detga! E tgei ei propi schabegiau?
    meanings:
      en: A fine legend! And what really happened?
      de: Eine schöne Sage! Und was ist wirklich passiert?
      it: Una bella leggenda! E che cosa è successo davvero?
      fr: Une belle légende ! Et que s'est-il vraiment passé ?
  - speaker: Barla
    rm: Igl ei stau ina miur. Il drag ei mo pils turists.
    meanings:
      en: It was a mouse. The dragon is just for the tourists.
      de: Es war eine Maus. Der Drache ist nur für die Touristen.
      it: È stato un topo. Il drago è solo per i turisti.
      fr: C'était une souris. Le dragon, c'est seulement pour les touristes.
  - speaker: Paul
    rm: E pertgei dias ti a mi la verdad?
    meanings:
      en: And why are you telling me the truth?
      de: Und warum sagst du mir die Wahrheit?
      it: E perché a me dici la verità?
      fr: Et pourquoi me dis-tu la vérité, à moi ?
  - speaker: Barla
    rm: Ti has dumandau per romontsch. Ussa eis ti in da nus.
    meanings:
      en: You asked in Romansh. You are one of us now.
      de: Du hast auf Romanisch gefragt. Jetzt bist du einer von uns.
      it: L'hai chiesto in romancio. Ora sei uno di noi.
      fr: Tu as demandé en romanche. Maintenant, tu es des nôtres.
  - speaker: Paul
    rm: Engraziel, Barla! Lu survegnel jeu era il recept da tes capuns?
    meanings:
      en: Thank you, Barla! So do I get the recipe for your capuns too?
      de: Danke, Barla! Dann bekomme ich auch das Rezept für deine Capuns?
      it: Grazie, Barla! Allora mi dai anche la ricetta dei tuoi capuns?
      fr: Merci, Barla ! Alors j'aurai aussi la recette de tes capuns ?
  - speaker: Barla
    rm: Mo plaun, miu car! Quel resta in misteri.
    meanings:
      en: Not so fast, my dear! That stays a secret.
      de: Nur langsam, mein Lieber! Das bleibt ein Geheimnis.
      it: Piano, mio caro! Quella resta un segreto.
      fr: Doucement, mon cher ! Celle-là reste un secret.
