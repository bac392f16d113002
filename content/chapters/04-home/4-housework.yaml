id: housework
subtitles:
  en: Housework
  de: Die Hausarbeit
  it: Le faccende di casa
  fr: Le ménage
words:
  - id: lavur
    headword: lavur
    pos: noun
    gender: f
    plural: lavurs
    pronunciation: ləˈvur
    meanings: { en: [work, job], de: [Arbeit], it: [lavoro], fr: [travail] }
    hint:
      en: the activity or effort
      de: die Tätigkeit oder Mühe
      it: l'attività o la fatica
      fr: l'activité ou l'effort
    sentence: Cun casa ed iert havein nus adina bia lavur.
    sentenceMeanings:
      en: With a house and garden, we always have a lot of work.
      de: Mit Haus und Garten haben wir immer viel Arbeit.
      it: Con la casa e il giardino abbiamo sempre molto lavoro.
      fr: Avec la maison et le jardin, nous avons toujours beaucoup de travail.
  - id: luvrar
    headword: luvrar
    pos: verb
    pronunciation: luˈvrar
    auxiliary: haver
    forms:
      present: [lavurel, lavuras, lavura, luvrein, luvreis, lavuran]
      imperfect: [luvravel, luvravas, luvrava, luvravan, luvravas, luvravan]
      conditional: [luvrass, luvrasses, luvrass, luvrassen, luvrasses, luvrassen]
      subjunctive: [lavuri, lavuries, lavuri, luvreien, luvreies, lavurien]
      participle: [luvrau, luvraus, luvrada, luvrai, luvradas]
      imperative: [lavura, luvrei]
      gerund: luvrond
    meanings: { en: [to work], de: [arbeiten], it: [lavorare], fr: [travailler] }
    sentence: Mia dunna lavura a Cuera e tuorna tard.
    sentenceForm: lavura
    sentenceMeanings:
      en: My wife works in Chur and comes back late.
      de: Meine Frau arbeitet in Chur und kommt spät zurück.
      it: Mia moglie lavora a Coira e torna tardi.
      fr: Ma femme travaille à Coire et rentre tard.
    irregularNote:
      en: "The stem changes when stressed: *jeu lavurel*, *el lavura*, but *nus luvrein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu lavurel*, *el lavura*, aber *nus luvrein*."
      it: "La radice cambia quando è accentata: *jeu lavurel*, *el lavura*, ma *nus luvrein*."
      fr: "Le radical change sous l'accent : *jeu lavurel*, *el lavura*, mais *nus luvrein*."
  - id: lavar
    headword: lavar
    pos: verb
    pronunciation: ləˈvar
    auxiliary: haver
    forms:
      present: [lavel, lavas, lava, lavein, laveis, lavan]
      imperfect: [lavavel, lavavas, lavava, lavavan, lavavas, lavavan]
      conditional: [lavass, lavasses, lavass, lavassen, lavasses, lavassen]
      subjunctive: [lavi, lavies, lavi, laveien, laveies, lavien]
      participle: [lavau, lavaus, lavada, lavai, lavadas]
      imperative: [lava, lavei]
      gerund: lavond
    meanings: { en: [to wash], de: [waschen], it: [lavare], fr: [laver] }
    sentence: Jeu lavel las cozzas cun aua caulda e savun.
    sentenceForm: lavel
    sentenceMeanings:
      en: I wash the blankets with warm water and soap.
      de: Ich wasche die Decken mit warmem Wasser und Seife.
      it: Lavo le coperte con acqua calda e sapone.
      fr: Je lave les couvertures à l'eau chaude et au savon.
    phrases:
      - rm: lavar giu
        meanings:
          en: to wash up
          de: abwaschen
          it: lavare i piatti
          fr: faire la vaisselle
      - rm: lavar ils dents
        meanings:
          en: to brush one's teeth
          de: die Zähne putzen
          it: lavarsi i denti
          fr: se brosser les dents
  - id: schubergiar
    headword: schubergiar
    pos: verb
    pronunciation: ʒubərˈdʑar
    auxiliary: haver
    forms:
      present: [schubregel, schubregias, schubregia, schubergein, schubergeis, schubregian]
      imperfect: [schubergiavel, schubergiavas, schubergiava, schubergiavan, schubergiavas, schubergiavan]
      conditional: [schubergiass, schubergiasses, schubergiass, schubergiassen, schubergiasses, schubergiassen]
      subjunctive: [schubregi, schubregies, schubregi, schubergeien, schubergeies, schubregien]
      participle: [schubergiau, schubergiaus, schubergiada, schubergiai, schubergiadas]
      imperative: [schubregia, schubergei]
      gerund: schubergiond
    meanings: { en: [to clean], de: [putzen, reinigen], it: [pulire], fr: [nettoyer] }
    sentence: La sonda schubergein nus il bogn e la cuschina.
    sentenceForm: schubergein
    sentenceMeanings:
      en: On Saturdays we clean the bathroom and the kitchen.
      de: Am Samstag putzen wir das Bad und die Küche.
      it: Il sabato puliamo il bagno e la cucina.
      fr: Le samedi, nous nettoyons la salle de bains et la cuisine.
    irregularNote:
      en: "The stem changes when stressed: *el schubregia*, but *nus schubergein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *el schubregia*, aber *nus schubergein*."
      it: "La radice cambia quando è accentata: *el schubregia*, ma *nus schubergein*."
      fr: "Le radical change sous l'accent : *el schubregia*, mais *nus schubergein*."
    evidence:
      forms: The corpus has one perfect, with haver, and uses the verb with a direct object.
  - id: scua
    headword: scua
    pos: noun
    gender: f
    plural: scuas
    pronunciation: ˈʃkuə
    meanings: { en: [broom], de: [Besen], it: [scopa], fr: [balai] }
    sentence: Pren la scua e schubregia il zuler!
    sentenceMeanings:
      en: Take the broom and clean the corridor!
      de: Nimm den Besen und putz den Gang!
      it: Prendi la scopa e pulisci il corridoio!
      fr: Prends le balai et nettoie le couloir !
  - id: rumien
    headword: rumien
    pos: noun
    gender: m
    plural: rumians
    pronunciation: ruˈmiən
    meanings: { en: [rubbish], de: [Abfall, Kehricht], it: [spazzatura, rifiuti], fr: [déchets, ordures] }
    sentence: Tgi porta oz ora il rumien?
    sentenceMeanings:
      en: Who is taking the rubbish out today?
      de: Wer bringt heute den Abfall hinaus?
      it: Chi porta fuori la spazzatura oggi?
      fr: Qui sort les ordures aujourd'hui ?
    irregularNote:
      en: "The vowel changes in the plural: *il rumien*, *ils rumians*."
      de: "In der Mehrzahl wechselt der Vokal: *il rumien*, *ils rumians*."
      it: "Al plurale la vocale cambia: *il rumien*, *ils rumians*."
      fr: "La voyelle change au pluriel : *il rumien*, *ils rumians*."
  - id: schuber
    headword: schuber
    pos: adjective
    pronunciation: ˈʒubər
    forms:
      feminine: schubra
      masculinePlural: schubers
      femininePlural: schubras
      predicative: schubers
    meanings: { en: [clean], de: [sauber], it: [pulito], fr: [propre] }
    hint:
      en: after washing
      de: nach dem Waschen
      it: dopo il lavaggio
      fr: après le lavage
    sentence: Suenter il bogn ein ils affons puspei schubers.
    sentenceForm: schubers
    sentenceMeanings:
      en: After their bath the children are clean again.
      de: Nach dem Bad sind die Kinder wieder sauber.
      it: Dopo il bagno i bambini sono di nuovo puliti.
      fr: Après le bain, les enfants sont de nouveau propres.
  - id: tschuf
    headword: tschuf
    pos: adjective
    pronunciation: tʃuf
    forms:
      feminine: tschuffa
      masculinePlural: tschufs
      femininePlural: tschuffas
      predicative: tschufs
    meanings: { en: [dirty], de: [schmutzig, dreckig], it: [sporco], fr: [sale] }
    sentence: Il spieghel ei aschi tschufs, jeu vesel nuot!
    sentenceForm: tschufs
    sentenceMeanings:
      en: The mirror is so dirty, I can't see a thing!
      de: Der Spiegel ist so schmutzig, ich sehe nichts!
      it: Lo specchio è così sporco, non vedo niente!
      fr: Le miroir est si sale, je ne vois rien !
  - id: uorden
    headword: uorden
    pos: noun
    gender: m
    plural: uordens
    pronunciation: ˈuərdən
    meanings: { en: [order, tidiness], de: [Ordnung], it: [ordine], fr: [ordre] }
    sentence: Ti stos far uorden en tia combra!
    sentenceMeanings:
      en: You have to tidy your room!
      de: Du musst in deinem Zimmer Ordnung machen!
      it: Devi fare ordine nella tua camera!
      fr: Tu dois mettre de l'ordre dans ta chambre !
    phrases:
      - rm: far uorden
        meanings:
          en: to tidy up
          de: aufräumen
          it: mettere in ordine
          fr: ranger
      - rm: en uorden
        meanings:
          en: all right
          de: in Ordnung
          it: va bene
          fr: d'accord
  - id: gidar
    headword: gidar
    pos: verb
    pronunciation: dʑiˈdar
    auxiliary: haver
    forms:
      present: [gidel, gidas, gida, gidein, gideis, gidan]
      imperfect: [gidavel, gidavas, gidava, gidavan, gidavas, gidavan]
      conditional: [gidass, gidasses, gidass, gidassen, gidasses, gidassen]
      subjunctive: [gidi, gidies, gidi, gideien, gideies, gidien]
      participle: [gidau, gidaus, gidada, gidai, gidadas]
      imperative: [gida, gidei]
      gerund: gidond
    meanings: { en: [to help], de: [helfen], it: [aiutare], fr: [aider] }
    sentence: Jeu hai bia lavur, sas ti gidar mei?
    sentenceMeanings:
      en: I have a lot of work; can you help me?
      de: Ich habe viel Arbeit, kannst du mir helfen?
      it: Ho molto lavoro, puoi aiutarmi?
      fr: J'ai beaucoup de travail, peux-tu m'aider ?
  - id: purtar
    headword: purtar
    pos: verb
    pronunciation: purˈtar
    auxiliary: haver
    forms:
      present: [portel, portas, porta, purtein, purteis, portan]
      imperfect: [purtavel, purtavas, purtava, purtavan, purtavas, purtavan]
      conditional: [purtass, purtasses, purtass, purtassen, purtasses, purtassen]
      subjunctive: [porti, porties, porti, purteien, purteies, portien]
      participle: [purtau, purtaus, purtada, purtai, purtadas]
      imperative: [porta, purtei]
      gerund: purtond
    meanings: { en: [to carry, to bring, to wear], de: [tragen, bringen], it: [portare, indossare], fr: [porter, apporter] }
    sentence: Dus vischins portan il canapé da scala si.
    sentenceForm: portan
    sentenceMeanings:
      en: Two neighbours are carrying the sofa up the stairs.
      de: Zwei Nachbarn tragen das Sofa die Treppe hinauf.
      it: Due vicini portano il divano su per le scale.
      fr: Deux voisins portent le canapé en haut de l'escalier.
    irregularNote:
      en: "The stem changes when stressed: *jeu portel*, *el porta*, but *nus purtein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu portel*, *el porta*, aber *nus purtein*."
      it: "La radice cambia quando è accentata: *jeu portel*, *el porta*, ma *nus purtein*."
      fr: "Le radical change sous l'accent : *jeu portel*, *el porta*, mais *nus purtein*."
  - id: duvrar
    headword: duvrar
    pos: verb
    pronunciation: duˈvrar
    auxiliary: haver
    forms:
      present: [drovel, drovas, drova, duvrein, duvreis, drovan]
      imperfect: [duvravel, duvravas, duvrava, duvravan, duvravas, duvravan]
      conditional: [duvrass, duvrasses, duvrass, duvrassen, duvrasses, duvrassen]
      subjunctive: [drovi, drovies, drovi, duvreien, duvreies, drovien]
      participle: [duvrau, duvraus, duvrada, duvrai, duvradas]
      imperative: [drova, duvrei]
      gerund: duvrond
    meanings: { en: [to need, to use], de: [brauchen, gebrauchen], it: [avere bisogno di, usare], fr: [avoir besoin de, utiliser] }
    sentence: Per schubergiar las finiastras drovel jeu ina scala.
    sentenceForm: drovel
    sentenceMeanings:
      en: I need a ladder to clean the windows.
      de: Um die Fenster zu putzen, brauche ich eine Leiter.
      it: Per pulire le finestre ho bisogno di una scala.
      fr: Pour nettoyer les fenêtres, j'ai besoin d'une échelle.
    irregularNote:
      en: "The stem changes when stressed: *jeu drovel*, *el drova*, but *nus duvrein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu drovel*, *el drova*, aber *nus duvrein*."
      it: "La radice cambia quando è accentata: *jeu drovel*, *el drova*, ma *nus duvrein*."
      fr: "Le radical change sous l'accent : *jeu drovel*, *el drova*, mais *nus duvrein*."
  - id: maschina
    headword: maschina
    pos: noun
    gender: f
    plural: maschinas
    pronunciation: məˈʃinə
    meanings: { en: [machine], de: [Maschine], it: [macchina], fr: [machine] }
    hint:
      en: an appliance, not a car
      de: ein Gerät
      it: un apparecchio, non un'automobile
      fr: un appareil
    sentence: Nossa maschina nova fa in fetg bien caffè.
    sentenceMeanings:
      en: Our new machine makes very good coffee.
      de: Unsere neue Maschine macht einen sehr guten Kaffee.
      it: La nostra macchina nuova fa un ottimo caffè.
      fr: Notre nouvelle machine fait un très bon café.
    phrases:
      - rm: maschina da lavar
        meanings:
          en: washing machine
          de: Waschmaschine
          it: lavatrice
          fr: machine à laver
  - id: caussa
    headword: caussa
    pos: noun
    gender: f
    plural: caussas
    pronunciation: ˈkawsə
    meanings: { en: [thing, matter], de: [Sache, Ding], it: [cosa, faccenda], fr: [chose, affaire] }
    sentence: Metta tias caussas en scaffa, per plascher!
    sentenceForm: caussas
    sentenceMeanings:
      en: Put your things in the cupboard, please!
      de: Leg deine Sachen bitte in den Schrank!
      it: Metti le tue cose nell'armadio, per favore!
      fr: Mets tes affaires dans l'armoire, s'il te plaît !
  - id: enzatgei
    headword: enzatgei
    pos: pronoun
    pronunciation: əntsəˈtɕɛj
    forms:
      variant: [zatgei]
    meanings: { en: [something], de: [etwas], it: [qualcosa], fr: [quelque chose] }
    sentence: Vul ti beiber enzatgei suenter la lavur?
    sentenceMeanings:
      en: Do you want something to drink after work?
      de: Willst du nach der Arbeit etwas trinken?
      it: Vuoi bere qualcosa dopo il lavoro?
      fr: Veux-tu boire quelque chose après le travail ?
  - id: nuot
    headword: nuot
    pos: pronoun
    pronunciation: nuət
    meanings: { en: [nothing], de: [nichts], it: [niente, nulla], fr: [rien] }
    sentence: Jeu fetsch tut e ti fas nuot!
    sentenceMeanings:
      en: I do everything and you do nothing!
      de: Ich mache alles und du machst nichts!
      it: Io faccio tutto e tu non fai niente!
      fr: Je fais tout et toi, tu ne fais rien !
    phrases:
      - rm: Quei fa nuot.
        meanings:
          en: It doesn't matter.
          de: Das macht nichts.
          it: Non fa niente.
          fr: Ça ne fait rien.
  - id: negin
    headword: negin
    pos: pronoun
    pronunciation: nəˈdʑin
    forms:
      feminine: negina
      masculinePlural: negins
      femininePlural: neginas
    meanings: { en: [nobody, no, none], de: [niemand, kein], it: [nessuno], fr: [personne, aucun] }
    sentence: Tuts beiban caffè, mo negin vul lavar giu.
    sentenceMeanings:
      en: Everyone drinks coffee, but nobody wants to wash up.
      de: Alle trinken Kaffee, aber niemand will abwaschen.
      it: Tutti bevono il caffè, ma nessuno vuole lavare i piatti.
      fr: Tout le monde boit du café, mais personne ne veut faire la vaisselle.
  - id: ord
    headword: ord
    pos: preposition
    pronunciation: ɔrt
    meanings: { en: [out of, from], de: [aus], it: [fuori da, da], fr: [hors de, de] }
    hint:
      en: from the inside of something
      de: aus dem Innern von etwas
      it: dall'interno di qualcosa
      fr: de l'intérieur de quelque chose
    sentence: Rita pren ina cozza schubra ord la scaffa.
    sentenceMeanings:
      en: Rita takes a clean blanket out of the cupboard.
      de: Rita nimmt eine saubere Decke aus dem Schrank.
      it: Rita tira fuori dall'armadio una coperta pulita.
      fr: Rita sort une couverture propre de l'armoire.
note:
  kind: grammar
  titles:
    en: "*Da* and *a* join the article"
    de: "*Da* und *a* mit Artikel"
    it: "*Da* e *a* con l'articolo"
    fr: "*Da* et *a* avec l'article"
  body:
    en: |-
      When *da* (of, from) or *a* (to, at) comes before the definite article, the two become one word. *Digl* and *agl* stand before a masculine singular noun that begins with a vowel, just as *igl* does.

      *Da* also says whose something is: *la combra dil tat* is “Grandfather's room”. Where there is no article, nothing joins: *da Gion*, *a mia sora*.
    de: |-
      Treffen *da* (von) oder *a* (zu, an) auf den bestimmten Artikel, verschmelzen sie mit ihm, ähnlich wie in «vom» und «zur». *Digl* und *agl* stehen wie *igl* in der Einzahl vor männlichen Nomen mit Vokal am Anfang.

      *Da* sagt auch, wem etwas gehört: *la combra dil tat* ist «Grossvaters Zimmer». Wo kein Artikel steht, verschmilzt nichts: *da Gion*, *a mia sora*.
    it: |-
      Come in italiano, *da* (di, da) e *a* si uniscono all'articolo determinativo. *Digl* e *agl*, come *igl*, stanno davanti a un nome maschile singolare che comincia per vocale.

      Attenzione: *da* indica anche il possesso, quindi *dalla* vale sia «della» sia «dalla». *La combra dil tat* è «la camera del nonno». Dove manca l'articolo, la preposizione resta semplice: *da Gion*, *a mia sora*.
    fr: |-
      *Da* (de) et *a* (à) se contractent avec l'article défini, comme dans « du » et « au », mais aussi au féminin. *Digl* et *agl*, comme *igl*, précèdent un nom masculin singulier qui commence par une voyelle.

      *Da* indique aussi la possession : *la combra dil tat* est « la chambre du grand-père ». Sans article, pas de contraction : *da Gion*, *a mia sora*.
  table:
    header: ["", da, a]
    rows:
      - [il, dil, al]
      - [igl, digl, agl]
      - [la, dalla, alla]
      - [l', dall', all']
      - [ils, dils, als]
      - [las, dallas, allas]
  examples:
    - rm: Jeu lavel las finiastras dalla stiva.
      meanings:
        en: I am washing the living-room windows.
        de: Ich putze die Fenster der Stube.
        it: Lavo le finestre del soggiorno.
        fr: Je lave les fenêtres du salon.
    - rm: Nina porta in caffè al tat.
      meanings:
        en: Nina brings Grandfather a coffee.
        de: Nina bringt dem Grossvater einen Kaffee.
        it: Nina porta un caffè al nonno.
        fr: Nina apporte un café au grand-père.
