id: comparing
subtitles:
  en: Comparing
  de: Vergleichen
  it: Fare confronti
  fr: Comparer
words:
  - id: meglier
    headword: meglier
    pos: adjective
    pronunciation: ˈmeʎər
    forms:
      feminine: megliera
      masculinePlural: megliers
      femininePlural: meglieras
      predicative: megliers
    meanings: { en: [better, best], de: [besser, beste], it: [migliore, meglio], fr: [meilleur, mieux] }
    sentence: Quei caschiel ei buns, mo tschel ei aunc megliers.
    sentenceForm: megliers
    sentenceMeanings:
      en: This cheese is good, but the other one is even better.
      de: Dieser Käse ist gut, aber der andere ist noch besser.
      it: Questo formaggio è buono, ma l'altro è ancora migliore.
      fr: Ce fromage est bon, mais l'autre est encore meilleur.
    phrases:
      - rm: il meglier
        meanings:
          en: the best
          de: der beste
          it: il migliore
          fr: le meilleur
      - rm: ei va meglier
        meanings:
          en: things are better
          de: es geht besser
          it: va meglio
          fr: ça va mieux
  - id: mender
    headword: mender
    pos: adjective
    pronunciation: ˈmɛndər
    forms:
      feminine: mendra
      masculinePlural: menders
      femininePlural: mendras
      predicative: menders
    meanings: { en: [worse, worst], de: [schlechter, schlimmer], it: [peggiore, peggio], fr: [pire, plus mauvais] }
    sentence: La suppa ei schliata, e la carn ei aunc mendra.
    sentenceForm: mendra
    sentenceMeanings:
      en: The soup is bad, and the meat is even worse.
      de: Die Suppe ist schlecht, und das Fleisch ist noch schlechter.
      it: La minestra è cattiva e la carne è ancora peggiore.
      fr: La soupe est mauvaise et la viande est encore pire.
    phrases:
      - rm: el mender cass
        meanings:
          en: at worst
          de: im schlimmsten Fall
          it: nel peggiore dei casi
          fr: dans le pire des cas
  - id: schliet
    headword: schliet
    pos: adjective
    pronunciation: ʃliət
    forms:
      feminine: schliata
      masculinePlural: schliats
      femininePlural: schliatas
      predicative: schliats
    meanings: { en: [bad], de: [schlecht], it: [cattivo, scadente], fr: [mauvais] }
    hint:
      en: of poor quality, not nasty
      de: von geringer Qualität, nicht böse
      it: di bassa qualità, non malvagio
      fr: de piètre qualité, pas méchant
    sentence: Quei latg ei vegls ed ha in schliet gust.
    sentenceMeanings:
      en: This milk is old and has a bad taste.
      de: Diese Milch ist alt und hat einen schlechten Geschmack.
      it: Questo latte è vecchio e ha un cattivo sapore.
      fr: Ce lait est vieux et a mauvais goût.
    irregularNote:
      en: "The vowel changes in all other forms: *schliata*, *schliats*, *schliatas*, and *el ei schliats*."
      de: "In allen anderen Formen ändert sich der Vokal: *schliata*, *schliats*, *schliatas* und *el ei schliats*."
      it: "In tutte le altre forme cambia la vocale: *schliata*, *schliats*, *schliatas* ed *el ei schliats*."
      fr: "La voyelle change à toutes les autres formes : *schliata*, *schliats*, *schliatas* et *el ei schliats*."
  - id: grondezia
    headword: grondezia
    pos: noun
    gender: f
    plural: grondezias
    pronunciation: ɡrɔnˈdetsjə
    meanings: { en: [size], de: [Grösse], it: [taglia, grandezza], fr: [taille, grandeur] }
    sentence: Haveis Vus quella camischa era en mia grondezia?
    sentenceMeanings:
      en: Do you have this shirt in my size too?
      de: Haben Sie dieses Hemd auch in meiner Grösse?
      it: Ha questa camicia anche nella mia taglia?
      fr: Avez-vous aussi cette chemise dans ma taille ?
  - id: stretg
    headword: stretg
    pos: adjective
    pronunciation: ʃtretɕ
    forms:
      feminine: stretga
      masculinePlural: stretgs
      femininePlural: stretgas
      predicative: stretgs
      adverb: stretgamein
    meanings: { en: [tight, narrow], de: [eng, schmal], it: [stretto], fr: [serré, étroit] }
    sentence: Suenter gentar ein mias caultschas adina memia stretgas.
    sentenceForm: stretgas
    sentenceMeanings:
      en: After lunch my trousers are always too tight.
      de: Nach dem Mittagessen ist meine Hose immer zu eng.
      it: Dopo pranzo i miei pantaloni sono sempre troppo stretti.
      fr: Après le repas de midi, mon pantalon est toujours trop serré.
  - id: lartg
    headword: lartg
    pos: adjective
    pronunciation: lartɕ
    forms:
      feminine: largia
      masculinePlural: lartgs
      femininePlural: largias
      predicative: lartgs
    meanings: { en: [wide, loose], de: [weit, breit], it: [largo, ampio], fr: [large, ample] }
    sentence: Il manti dil bab ei memia lartgs per mei.
    sentenceForm: lartgs
    sentenceMeanings:
      en: Dad's coat is too wide for me.
      de: Vaters Mantel ist mir zu weit.
      it: Il cappotto di papà è troppo largo per me.
      fr: Le manteau de papa est trop large pour moi.
    irregularNote:
      en: The feminine is *largia*, plural *largias*.
      de: Die weibliche Form lautet *largia*, Mehrzahl *largias*.
      it: Il femminile è *largia*, al plurale *largias*.
      fr: Le féminin est *largia*, au pluriel *largias*.
  - id: lev
    headword: lev
    pos: adjective
    pronunciation: lef
    forms:
      feminine: leva
      masculinePlural: levs
      femininePlural: levas
      predicative: levs
      adverb: levamein
    meanings: { en: [light, easy], de: [leicht], it: [leggero, facile], fr: [léger, facile] }
    sentence: Jeu portel il pac lev e ti il grev.
    sentenceMeanings:
      en: I'll carry the light parcel and you the heavy one.
      de: Ich trage das leichte Paket und du das schwere.
      it: Io porto il pacco leggero e tu quello pesante.
      fr: Je porte le paquet léger et toi le lourd.
  - id: grev
    headword: grev
    pos: adjective
    pronunciation: ɡref
    forms:
      feminine: greva
      masculinePlural: grevs
      femininePlural: grevas
      predicative: grevs
      adverb: grevamein
    meanings: { en: [heavy, difficult, severe], de: [schwer, schwierig], it: [pesante, difficile, grave], fr: [lourd, difficile, grave] }
    sentence: Quei sac ei memia grevs, sas ti gidar mei?
    sentenceForm: grevs
    sentenceMeanings:
      en: This sack is too heavy, can you help me?
      de: Dieser Sack ist zu schwer, kannst du mir helfen?
      it: Questo sacco è troppo pesante, puoi aiutarmi?
      fr: Ce sac est trop lourd, peux-tu m'aider ?
    phrases:
      - rm: grev da dir
        meanings:
          en: hard to say
          de: schwer zu sagen
          it: difficile da dire
          fr: difficile à dire
  - id: lom
    headword: lom
    pos: adjective
    pronunciation: lɔm
    forms:
      feminine: loma
      masculinePlural: loms
      femininePlural: lomas
      predicative: loms
    meanings: { en: [soft], de: [weich], it: [morbido, molle], fr: [moelleux, mou] }
    sentence: Jeu dormel meglier sin in plumatsch lom.
    sentenceMeanings:
      en: I sleep better on a soft pillow.
      de: Ich schlafe besser auf einem weichen Kissen.
      it: Dormo meglio su un cuscino morbido.
      fr: Je dors mieux sur un oreiller moelleux.
  - id: qualitad
    headword: qualitad
    pos: noun
    gender: f
    plural: qualitads
    pronunciation: kwəliˈtat
    meanings: { en: [quality], de: [Qualität], it: [qualità], fr: [qualité] }
    sentence: Calzers da buna qualitad cuozan biars onns.
    sentenceMeanings:
      en: Good-quality shoes last for many years.
      de: Schuhe von guter Qualität halten viele Jahre.
      it: Le scarpe di buona qualità durano molti anni.
      fr: Des chaussures de bonne qualité durent des années.
  - id: differenza
    headword: differenza
    pos: noun
    gender: f
    plural: differenzas
    pronunciation: difəˈrɛntsə
    meanings: { en: [difference], de: [Unterschied], it: [differenza], fr: [différence] }
    sentence: Jeu vesel negina differenza denter quellas duas camischas.
    sentenceMeanings:
      en: I see no difference between these two shirts.
      de: Ich sehe keinen Unterschied zwischen diesen zwei Hemden.
      it: Non vedo nessuna differenza tra queste due camicie.
      fr: Je ne vois aucune différence entre ces deux chemises.
  - id: different
    headword: different
    pos: adjective
    pronunciation: difəˈrɛnt
    forms:
      feminine: differenta
      masculinePlural: differents
      femininePlural: differentas
      predicative: differents
    meanings: { en: [different, various], de: [verschieden, unterschiedlich], it: [diverso, differente], fr: [différent] }
    hint:
      en: of things that are not alike
      de: von Dingen, die sich nicht gleichen
      it: di cose che non si somigliano
      fr: pour des choses qui ne se ressemblent pas
    sentence: Linus, ti portas dus differents caltscheuls!
    sentenceForm: differents
    sentenceMeanings:
      en: Linus, you're wearing two different socks!
      de: Linus, du trägst zwei verschiedene Socken!
      it: Linus, porti due calzini diversi!
      fr: Linus, tu portes deux chaussettes différentes !
    evidence:
      meaning: The learner's dictionary glosses "different da" as different (from), unterschiedlich; the corpus uses the bare adjective in the same sense.
  - id: cumparegliar
    headword: cumparegliar
    pos: verb
    pronunciation: kumpərəˈʎar
    auxiliary: haver
    forms:
      present: [cumparegliel, cumpareglias, cumpareglia, cumparegliein, cumpareglieis, cumpareglian]
      imperfect: [cumparegliavel, cumparegliavas, cumparegliava, cumparegliavan, cumparegliavas, cumparegliavan]
      conditional: [cumparegliass, cumparegliasses, cumparegliass, cumparegliassen, cumparegliasses, cumparegliassen]
      subjunctive: [cumparegli, cumpareglies, cumparegli, cumpareglieien, cumpareglieies, cumpareglien]
      participle: [cumparegliau, cumparegliaus, cumparegliada, cumparegliai, cumparegliadas]
      imperative: [cumpareglia, cumparegliei]
      gerund: cumparegliond
    meanings: { en: [to compare], de: [vergleichen], it: [confrontare, paragonare], fr: [comparer] }
    sentence: Avon che cumprar vi jeu cumparegliar ils prezis.
    sentenceMeanings:
      en: Before buying I want to compare prices.
      de: Vor dem Kauf will ich die Preise vergleichen.
      it: Prima di comprare voglio confrontare i prezzi.
      fr: Avant d'acheter, je veux comparer les prix.
  - id: special
    headword: special
    pos: adjective
    pronunciation: ʃpəˈtsjal
    forms:
      feminine: speciala
      masculinePlural: specials
      femininePlural: specialas
      predicative: specials
      adverb: specialmein
    meanings: { en: [special], de: [speziell, besonders], it: [speciale], fr: [spécial] }
    sentence: Per tiu natalezi vi jeu cuschinar enzatgei special.
    sentenceMeanings:
      en: For your birthday I want to cook something special.
      de: Zu deinem Geburtstag will ich etwas Spezielles kochen.
      it: Per il tuo compleanno voglio cucinare qualcosa di speciale.
      fr: Pour ton anniversaire, je veux cuisiner quelque chose de spécial.
  - id: pratic
    headword: pratic
    pos: adjective
    pronunciation: ˈpratik
    forms:
      feminine: pratica
      masculinePlural: pratics
      femininePlural: praticas
      predicative: pratics
      adverb: praticamein
    meanings: { en: [practical, handy], de: [praktisch], it: [pratico], fr: [pratique] }
    sentence: In cunti da sac ei in regal pratic.
    sentenceMeanings:
      en: A pocket knife is a practical present.
      de: Ein Taschenmesser ist ein praktisches Geschenk.
      it: Un coltellino tascabile è un regalo pratico.
      fr: Un couteau de poche est un cadeau pratique.
  - id: modern
    headword: modern
    pos: adjective
    pronunciation: mɔˈdɛrn
    forms:
      feminine: moderna
      masculinePlural: moderns
      femininePlural: modernas
      predicative: moderns
    meanings: { en: [modern], de: [modern], it: [moderno], fr: [moderne] }
    sentence: La casa ei veglia, mo la cuschina ei moderna.
    sentenceForm: moderna
    sentenceMeanings:
      en: The house is old, but the kitchen is modern.
      de: Das Haus ist alt, aber die Küche ist modern.
      it: La casa è vecchia, ma la cucina è moderna.
      fr: La maison est vieille, mais la cuisine est moderne.
  - id: plitost
    headword: plitost
    pos: adverb
    pronunciation: pliˈtɔʃt
    meanings: { en: [rather], de: [eher, vielmehr], it: [piuttosto], fr: [plutôt] }
    hint:
      en: more one thing than another
      de: mehr das eine als das andere
      it: più una cosa che un'altra
      fr: plus une chose qu'une autre
    sentence: Quella giacca ei plitost grischa che blaua.
    sentenceMeanings:
      en: That jacket is grey rather than blue.
      de: Diese Jacke ist eher grau als blau.
      it: Quella giacca è grigia piuttosto che blu.
      fr: Cette veste est plutôt grise que bleue.
  - id: tal
    headword: tal
    pos: determiner
    pronunciation: tal
    forms:
      feminine: tala
      masculinePlural: tals
      femininePlural: talas
    meanings: { en: [such], de: [solch], it: [tale], fr: [tel] }
    sentence: Nua san ins cumprar ina tala capiala?
    sentenceForm: tala
    sentenceMeanings:
      en: Where can you buy such a hat?
      de: Wo kann man einen solchen Hut kaufen?
      it: Dove si può comprare un tale cappello?
      fr: Où peut-on acheter un tel chapeau ?
  - id: omisdus
    headword: omisdus
    pos: pronoun
    pronunciation: ɔmiʒˈdus
    forms:
      feminine: omisduas
    meanings: { en: [both], de: [beide], it: [entrambi, tutti e due], fr: [tous les deux] }
    sentence: Il pullover blau ni il verd? Jeu prendel omisdus!
    sentenceMeanings:
      en: The blue jumper or the green one? I'll take both!
      de: Den blauen Pullover oder den grünen? Ich nehme beide!
      it: Il maglione blu o quello verde? Li prendo entrambi!
      fr: Le pull bleu ou le vert ? Je les prends tous les deux !
    irregularNote:
      en: "Like *dus* and *duas*, it has a feminine: *omisduas*."
      de: "Wie bei *dus* und *duas* gibt es eine weibliche Form: *omisduas*."
      it: "Come *dus* e *duas*, ha un femminile: *omisduas*."
      fr: "Comme *dus* et *duas*, il a un féminin : *omisduas*."
note:
  kind: grammar
  titles:
    en: Bigger, better, best
    de: Grösser, besser, am besten
    it: Più grande, migliore, il migliore
    fr: Plus grand, meilleur, le meilleur
  body:
    en: |-
      To compare, put *pli* before the adjective and *che* after it: *pli grond che*. Add the article for the highest degree: *il pli grond*, *la pli gronda*. For things that are equal, use *aschi* and *sco*. The adjective still agrees, extra *-s* included.

      *Bien* and *schliet* have forms of their own: *meglier* and *mender*.
    de: |-
      Zum Vergleichen stellst du *pli* vor das Adjektiv und *che* dahinter: *pli grond che*. Mit dem Artikel entsteht die höchste Stufe: *il pli grond*, *la pli gronda*. Für «so … wie» nimmst du *aschi* und *sco*. Das Adjektiv passt sich weiterhin an, auch mit dem *-s*.

      *Bien* und *schliet* haben eigene Formen: *meglier* und *mender*.
    it: |-
      Per confrontare, metti *pli* prima dell'aggettivo e *che* dopo, anche dove l'italiano usa «di»: *pli grond che*. Con l'articolo ottieni il superlativo: *il pli grond*, *la pli gronda*. Per l'uguaglianza usa *aschi* e *sco*. L'aggettivo si accorda sempre, *-s* compresa.

      *Bien* e *schliet* hanno forme proprie: *meglier* e *mender*.
    fr: |-
      Pour comparer, placez *pli* avant l'adjectif et *che* après : *pli grond che*. Avec l'article, vous obtenez le superlatif : *il pli grond*, *la pli gronda*. Pour « aussi … que », employez *aschi* et *sco*. L'adjectif s'accorde toujours, *-s* compris.

      *Bien* et *schliet* ont leurs propres formes : *meglier* et *mender*.
  examples:
    - rm: Il manti ei pli cars che la giacca.
      meanings:
        en: The coat is more expensive than the jacket.
        de: Der Mantel ist teurer als die Jacke.
        it: Il cappotto è più caro della giacca.
        fr: Le manteau est plus cher que la veste.
    - rm: Nina ei aschi gronda sco sia mumma.
      meanings:
        en: Nina is as tall as her mother.
        de: Nina ist so gross wie ihre Mutter.
        it: Nina è alta come sua madre.
        fr: Nina est aussi grande que sa mère.
    - rm: Quei ei la pli biala stizun dil vitg.
      meanings:
        en: That's the nicest shop in the village.
        de: Das ist der schönste Laden des Dorfes.
        it: Questo è il negozio più bello del paese.
        fr: C'est le plus beau magasin du village.
