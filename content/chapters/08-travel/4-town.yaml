id: town
subtitles:
  en: In town
  de: In der Stadt
  it: In città
  fr: En ville
words:
  - id: marcau
    headword: marcau
    pos: noun
    gender: m
    plural: marcaus
    pronunciation: mərˈkaw
    meanings: { en: [town, city], de: [Stadt], it: [città], fr: [ville] }
    sentence: Glion ei in marcau, Vrin ei in vitg.
    sentenceMeanings:
      en: Ilanz is a town, Vrin is a village.
      de: Ilanz ist eine Stadt, Vrin ist ein Dorf.
      it: Ilanz è una città, Vrin è un paese.
      fr: Ilanz est une ville, Vrin est un village.
    phrases:
      - rm: marcau vegl
        meanings:
          en: old town
          de: Altstadt
          it: centro storico
          fr: vieille ville
  - id: liug
    headword: liug
    pos: noun
    gender: m
    plural: loghens
    pronunciation: ljuk
    meanings: { en: [place, locality], de: [Ort, Ortschaft], it: [luogo, località], fr: [lieu, endroit] }
    hint:
      en: a spot on the map, not a seat or room
      de: ein Punkt auf der Karte
      it: un punto sulla carta
      fr: un point sur la carte
    sentence: Enconuschas ti in bi liug sper il Rein?
    sentenceMeanings:
      en: Do you know a nice place by the Rhine?
      de: Kennst du einen schönen Ort am Rhein?
      it: Conosci un bel luogo vicino al Reno?
      fr: Connais-tu un bel endroit au bord du Rhin ?
    irregularNote:
      en: The plural is *ils loghens*.
      de: Die Mehrzahl lautet *ils loghens*.
      it: Il plurale è *ils loghens*.
      fr: Le pluriel est *ils loghens*.
    phrases:
      - rm: haver liug
        meanings:
          en: to take place
          de: stattfinden
          it: avere luogo
          fr: avoir lieu
  - id: center
    headword: center
    pos: noun
    gender: m
    plural: centers
    pronunciation: ˈtsɛntər
    meanings: { en: [centre], de: [Zentrum], it: [centro], fr: [centre] }
    sentence: El center dil marcau dat ei biaras stizuns.
    sentenceMeanings:
      en: There are many shops in the centre of town.
      de: Im Zentrum der Stadt gibt es viele Läden.
      it: Nel centro della città ci sono molti negozi.
      fr: Au centre de la ville, il y a beaucoup de magasins.
  - id: baselgia
    headword: baselgia
    pos: noun
    gender: f
    plural: baselgias
    pronunciation: bəˈzeldʑə
    meanings: { en: [church], de: [Kirche], it: [chiesa], fr: [église] }
    sentence: La dumengia va la tatta en baselgia.
    sentenceMeanings:
      en: On Sundays Grandma goes to church.
      de: Am Sonntag geht die Grossmutter in die Kirche.
      it: La domenica la nonna va in chiesa.
      fr: Le dimanche, grand-mère va à l'église.
  - id: posta
    headword: posta
    pos: noun
    gender: f
    plural: postas
    pronunciation: ˈpɔʃtə
    meanings: { en: [post office, post], de: [Post], it: [posta, ufficio postale], fr: [poste, courrier] }
    sentence: Va spert cul pac, la posta siara gleiti!
    sentenceMeanings:
      en: Go quickly with the parcel, the post office closes soon!
      de: Geh schnell mit dem Paket, die Post schliesst bald!
      it: Vai subito con il pacco, la posta chiude tra poco!
      fr: Va vite avec le paquet, la poste ferme bientôt !
    phrases:
      - rm: carta da posta
        meanings:
          en: postcard
          de: Postkarte
          it: cartolina
          fr: carte postale
  - id: museum
    headword: museum
    pos: noun
    gender: m
    plural: museums
    pronunciation: muˈzeum
    meanings: { en: [museum], de: [Museum], it: [museo], fr: [musée] }
    sentence: Il museum muossa maletgs vegls dalla Surselva.
    sentenceMeanings:
      en: The museum shows old pictures of the Surselva.
      de: Das Museum zeigt alte Bilder der Surselva.
      it: Il museo mostra vecchi quadri della Surselva.
      fr: Le musée présente de vieux tableaux de la Surselva.
  - id: parc
    headword: parc
    pos: noun
    gender: m
    plural: parcs
    pronunciation: park
    meanings: { en: [park], de: [Park], it: [parco], fr: [parc] }
    sentence: Il tat sesa sin in baun el parc.
    sentenceMeanings:
      en: Grandpa is sitting on a bench in the park.
      de: Der Grossvater sitzt auf einer Bank im Park.
      it: Il nonno è seduto su una panchina nel parco.
      fr: Grand-père est assis sur un banc dans le parc.
  - id: tuor
    headword: tuor
    pos: noun
    gender: f
    plural: tuors
    pronunciation: tuər
    meanings: { en: [tower], de: [Turm], it: [torre], fr: [tour] }
    hint:
      en: a tall building
      de: ein hohes Bauwerk
      it: un edificio alto
      fr: un bâtiment élevé
    sentence: Da quella tuor aulta vesan ins tut il marcau.
    sentenceMeanings:
      en: From that tall tower you can see the whole town.
      de: Von diesem hohen Turm sieht man die ganze Stadt.
      it: Da quell'alta torre si vede tutta la città.
      fr: De cette haute tour, on voit toute la ville.
  - id: baghetg
    headword: baghetg
    pos: noun
    gender: m
    plural: baghetgs
    pronunciation: bəˈɡetɕ
    meanings: { en: [building], de: [Gebäude], it: [edificio], fr: [bâtiment] }
    sentence: Quei baghetg modern ei la banca nova.
    sentenceMeanings:
      en: That modern building is the new bank.
      de: Dieses moderne Gebäude ist die neue Bank.
      it: Quell'edificio moderno è la nuova banca.
      fr: Ce bâtiment moderne est la nouvelle banque.
  - id: entrada
    headword: entrada
    pos: noun
    gender: f
    plural: entradas
    pronunciation: ənˈtradə
    meanings: { en: [entrance, admission], de: [Eingang, Eintritt], it: [entrata, ingresso], fr: [entrée] }
    sentence: Spetga sin mei avon l'entrada dil museum!
    sentenceMeanings:
      en: Wait for me in front of the museum entrance!
      de: Warte vor dem Eingang des Museums auf mich!
      it: Aspettami davanti all'entrata del museo!
      fr: Attends-moi devant l'entrée du musée !
  - id: sortida
    headword: sortida
    pos: noun
    gender: f
    plural: sortidas
    pronunciation: sɔrˈtidə
    meanings: { en: [exit, way out], de: [Ausgang], it: [uscita], fr: [sortie] }
    sentence: Jeu vi ir ora, mo nua ei la sortida?
    sentenceMeanings:
      en: I want to get out, but where's the exit?
      de: Ich will hinaus, aber wo ist der Ausgang?
      it: Voglio andare fuori, ma dov'è l'uscita?
      fr: Je veux aller dehors, mais où est la sortie ?
    phrases:
      - rm: ir en sortida
        meanings:
          en: to go out for the evening
          de: in den Ausgang gehen
          it: uscire la sera
          fr: sortir le soir
  - id: porta
    headword: porta
    pos: noun
    gender: f
    plural: portas
    pronunciation: ˈpɔrtə
    meanings: { en: [gate, door], de: [Tor, Tür], it: [portone, porta], fr: [portail, porte] }
    hint:
      en: a large one, of a town or a building
      de: grosser Eingang einer Stadt oder eines Gebäudes
      it: grande ingresso di una città o di un edificio
      fr: grande entrée d'une ville ou d'un bâtiment
    sentence: Tras quella porta vegnis Vus el marcau vegl.
    sentenceMeanings:
      en: Through this gate you get into the old town.
      de: Durch dieses Tor kommen Sie in die Altstadt.
      it: Da questa porta Lei entra nel centro storico.
      fr: Par cette porte, vous entrez dans la vieille ville.
  - id: cantun
    headword: cantun
    pos: noun
    gender: m
    plural: cantuns
    pronunciation: kənˈtun
    meanings: { en: [canton, corner], de: [Kanton, Ecke], it: [cantone, angolo], fr: [canton, coin] }
    sentence: Cuera ei il pli grond marcau da nies cantun.
    sentenceMeanings:
      en: Chur is the biggest town in our canton.
      de: Chur ist die grösste Stadt unseres Kantons.
      it: Coira è la città più grande del nostro cantone.
      fr: Coire est la plus grande ville de notre canton.
    phrases:
      - rm: entuorn il cantun
        meanings:
          en: round the corner
          de: um die Ecke
          it: dietro l'angolo
          fr: au coin de la rue
  - id: amiez
    headword: amiez
    pos: preposition
    pronunciation: əˈmiəts
    meanings: { en: [in the middle of], de: [mitten in, inmitten], it: [in mezzo a], fr: [au milieu de] }
    sentence: La baselgia stat amiez il vitg.
    sentenceMeanings:
      en: The church stands in the middle of the village.
      de: Die Kirche steht mitten im Dorf.
      it: La chiesa sta in mezzo al paese.
      fr: L'église est au milieu du village.
  - id: dapertut
    headword: dapertut
    pos: adverb
    pronunciation: dəpərˈtut
    meanings: { en: [everywhere], de: [überall], it: [dappertutto], fr: [partout] }
    sentence: Jeu tscherchel mia clav dapertut, era sut il letg.
    sentenceMeanings:
      en: I'm looking for my key everywhere, even under the bed.
      de: Ich suche meinen Schlüssel überall, auch unter dem Bett.
      it: Cerco la mia chiave dappertutto, anche sotto il letto.
      fr: Je cherche ma clé partout, même sous le lit.
  - id: negliu
    headword: negliu
    pos: adverb
    pronunciation: nəˈʎu
    meanings: { en: [nowhere], de: [nirgends], it: [da nessuna parte], fr: [nulle part] }
    sentence: La sonda anflel jeu negliu in plaz per parcar.
    sentenceMeanings:
      en: On Saturdays I can find nowhere to park.
      de: Am Samstag finde ich nirgends einen Platz zum Parkieren.
      it: Il sabato non trovo da nessuna parte un posto per parcheggiare.
      fr: Le samedi, je ne trouve nulle part une place pour me garer.
  - id: enzanua
    headword: enzanua
    pos: adverb
    pronunciation: əntsəˈnuə
    forms:
      variant: [zanua]
    meanings: { en: [somewhere], de: [irgendwo], it: [da qualche parte], fr: [quelque part] }
    sentence: Miu bigliet sto esser enzanua en quella tastga.
    sentenceMeanings:
      en: My ticket must be somewhere in this bag.
      de: Mein Billett muss irgendwo in dieser Tasche sein.
      it: Il mio biglietto dev'essere da qualche parte in questa borsa.
      fr: Mon billet doit être quelque part dans ce sac.
  - id: ordeifer
    headword: ordeifer
    pos: preposition
    pronunciation: ɔrˈdɛjfər
    meanings: { en: [outside], de: [ausserhalb, auswärts], it: [fuori da, al di fuori di], fr: [en dehors de] }
    hint:
      en: beyond the limits of a place
      de: jenseits der Grenzen eines Ortes
      it: oltre i limiti di un luogo
      fr: au-delà des limites d'un lieu
    sentence: Nossa casa stat in kilometer ordeifer il vitg.
    sentenceMeanings:
      en: Our house is a kilometre outside the village.
      de: Unser Haus steht einen Kilometer ausserhalb des Dorfes.
      it: La nostra casa è un chilometro fuori dal paese.
      fr: Notre maison est à un kilomètre en dehors du village.
note:
  kind: grammar
  titles:
    en: Saying where things are
    de: Sagen, wo etwas ist
    it: Dire dove si trova qualcosa
    fr: Situer les choses
  body:
    en: |-
      *En* means both “in” and “into”, and usually joins the article. Most of the joined forms look like pronouns: before a noun, *el* is “in the”, not “he”. Everyday places drop the article: *en baselgia*, *en stizun*.

      *Amiez*, *visavi*, *entuorn* and *ordeifer* normally go straight before the article, with no word for “of”.
    de: |-
      *En* antwortet auf «wo?» und «wohin?» und verschmilzt meist mit dem Artikel. Die meisten dieser Formen sehen aus wie Pronomen: Vor einem Nomen heisst *el* «im», nicht «er». Bei alltäglichen Orten fällt der Artikel weg: *en baselgia*, *en stizun*.

      *Amiez*, *visavi*, *entuorn* und *ordeifer* stehen in der Regel direkt vor dem Artikel, ohne «von».
    it: |-
      *En* vale per lo stato e per il moto, e di solito si fonde con l'articolo, come in «nel». Quasi tutte queste forme sembrano pronomi: davanti a un nome *el* è «nel», non «lui». Con i luoghi quotidiani l'articolo cade: *en baselgia*, *en stizun*.

      *Amiez*, *visavi*, *entuorn* e *ordeifer* di norma precedono direttamente l'articolo, senza «a» o «da».
    fr: |-
      *En* indique où l'on est et où l'on va, et fusionne d'ordinaire avec l'article. La plupart de ces formes ressemblent à des pronoms : devant un nom, *el* signifie « dans le », et non « il ». Les lieux quotidiens perdent l'article : *en baselgia*, *en stizun*.

      *Amiez*, *visavi*, *entuorn* et *ordeifer* précèdent en général directement l'article, sans « de ».
  table:
    header:
      - en: place
        de: Ort
        it: luogo
        fr: lieu
      - en: where?
        de: wo?
        it: dove?
        fr: où ?
    rows:
      - [il marcau, el marcau]
      - [igl auto, egl auto]
      - [la tuor, ella tuor]
      - [ils parcs, els parcs]
      - [las stizuns, ellas stizuns]
  examples:
    - rm: Il museum ei el center, visavi la posta.
      meanings:
        en: The museum is in the centre, opposite the post office.
        de: Das Museum ist im Zentrum, gegenüber der Post.
        it: Il museo è in centro, di fronte alla posta.
        fr: Le musée est au centre, en face de la poste.
