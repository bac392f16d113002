id: clothes
subtitles:
  en: Clothes
  de: Kleider
  it: I vestiti
  fr: Les vêtements
words:
  - id: vestgadira
    headword: vestgadira
    pos: noun
    gender: f
    pronunciation: vəʃtɕəˈdirə
    meanings: { en: [clothes, clothing], de: [Kleidung, Kleider], it: [vestiti, abbigliamento], fr: [vêtements, habits] }
    sentence: Mia vestgadira ha buca plaz en quella scaffa pintga.
    sentenceMeanings:
      en: My clothes don't fit in this small wardrobe.
      de: Meine Kleider haben in diesem kleinen Schrank keinen Platz.
      it: I miei vestiti non ci stanno in questo piccolo armadio.
      fr: Mes vêtements ne tiennent pas dans cette petite armoire.
    irregularNote:
      en: "It is singular, like “clothing”: *la vestgadira ei nova*."
      de: "Das Wort steht wie «Kleidung» in der Einzahl: *la vestgadira ei nova*."
      it: "È singolare, come «abbigliamento»: *la vestgadira ei nova*."
      fr: "Le mot s'emploie au singulier : *la vestgadira ei nova*."
    phrases:
      - rm: stizun da vestgadira
        meanings:
          en: clothes shop
          de: Kleidergeschäft
          it: negozio di abbigliamento
          fr: magasin de vêtements
  - id: vestgiu
    headword: vestgiu
    pos: noun
    gender: m
    plural: vestgius
    pronunciation: vəʃˈtɕiw
    meanings: { en: [dress, suit, garment], de: [Kleid, Anzug, Kleidungsstück], it: [vestito, abito], fr: [robe, costume, vêtement] }
    hint:
      en: for a woman or a man
      de: für eine Frau oder einen Mann
      it: da donna o da uomo
      fr: pour une femme ou un homme
    sentence: Per las nozzas drova Anna in vestgiu niev.
    sentenceMeanings:
      en: Anna needs a new dress for the wedding.
      de: Für die Hochzeit braucht Anna ein neues Kleid.
      it: Per il matrimonio Anna ha bisogno di un vestito nuovo.
      fr: Pour le mariage, Anna a besoin d'une nouvelle robe.
    phrases:
      - rm: vestgiu da bogn
        meanings:
          en: swimming costume
          de: Badeanzug
          it: costume da bagno
          fr: maillot de bain
  - id: caultschas
    headword: caultschas
    pos: noun
    gender: f
    pluralOnly: true
    pronunciation: ˈkawltʃəs
    meanings: { en: [trousers], de: [Hose], it: [pantaloni], fr: [pantalon] }
    sentence: Quellas caultschas ein memia liungas per mei.
    sentenceMeanings:
      en: These trousers are too long for me.
      de: Diese Hose ist zu lang für mich.
      it: Questi pantaloni sono troppo lunghi per me.
      fr: Ce pantalon est trop long pour moi.
  - id: camischa
    headword: camischa
    pos: noun
    gender: f
    plural: camischas
    pronunciation: kəˈmiʒə
    meanings: { en: [shirt], de: [Hemd], it: [camicia], fr: [chemise] }
    sentence: La dumengia porta il tat ina camischa alva.
    sentenceMeanings:
      en: On Sundays Grandpa wears a white shirt.
      de: Am Sonntag trägt der Grossvater ein weisses Hemd.
      it: La domenica il nonno porta una camicia bianca.
      fr: Le dimanche, grand-père porte une chemise blanche.
  - id: giacca
    headword: giacca
    pos: noun
    gender: f
    plural: giaccas
    pronunciation: ˈdʑakə
    meanings: { en: [jacket], de: [Jacke], it: [giacca], fr: [veste] }
    sentence: Pren ina giacca, la sera eis ei freid!
    sentenceMeanings:
      en: Take a jacket, it's cold in the evening!
      de: Nimm eine Jacke, am Abend ist es kalt!
      it: Prendi una giacca, la sera fa freddo!
      fr: Prends une veste, il fait froid le soir !
    phrases:
      - rm: trer ora la giacca
        meanings:
          en: to take off one's jacket
          de: die Jacke ausziehen
          it: togliersi la giacca
          fr: enlever sa veste
  - id: manti
    headword: manti
    pos: noun
    gender: m
    plural: mantials
    pronunciation: mənˈti
    meanings: { en: [coat], de: [Mantel], it: [cappotto], fr: [manteau] }
    sentence: Mia onda porta in manti liung e cauld.
    sentenceMeanings:
      en: My aunt wears a long, warm coat.
      de: Meine Tante trägt einen langen, warmen Mantel.
      it: Mia zia porta un cappotto lungo e caldo.
      fr: Ma tante porte un manteau long et chaud.
    irregularNote:
      en: "In the plural, *-i* becomes *-ials*: *ils mantials*."
      de: "In der Mehrzahl wird *-i* zu *-ials*: *ils mantials*."
      it: "Al plurale *-i* diventa *-ials*: *ils mantials*."
      fr: "Au pluriel, *-i* devient *-ials* : *ils mantials*."
    phrases:
      - rm: manti da plievgia
        meanings:
          en: raincoat
          de: Regenmantel
          it: impermeabile
          fr: imperméable
  - id: rassa
    headword: rassa
    pos: noun
    gender: f
    plural: rassas
    pronunciation: ˈrasə
    meanings: { en: [skirt, dress], de: [Rock, Kleid], it: [gonna, veste], fr: [jupe, robe] }
    sentence: Portas ti oz ina rassa ni caultschas?
    sentenceMeanings:
      en: Are you wearing a skirt or trousers today?
      de: Trägst du heute einen Rock oder eine Hose?
      it: Oggi porti una gonna o i pantaloni?
      fr: Portes-tu une jupe ou un pantalon aujourd'hui ?
  - id: pullover
    headword: pullover
    pos: noun
    gender: m
    plural: pullovers
    pronunciation: puˈlɔvər
    meanings: { en: [jumper, pullover], de: [Pullover], it: [maglione], fr: [pull] }
    sentence: Sut la giacca portel jeu in pullover gries.
    sentenceMeanings:
      en: I wear a thick jumper under my jacket.
      de: Unter der Jacke trage ich einen dicken Pullover.
      it: Sotto la giacca porto un maglione pesante.
      fr: Sous ma veste, je porte un gros pull.
  - id: calzer
    headword: calzer
    pos: noun
    gender: m
    plural: calzers
    pronunciation: kəlˈtser
    meanings: { en: [shoe], de: [Schuh], it: [scarpa], fr: [chaussure] }
    sentence: Jeu anflel mo in calzer, nua ei tschel?
    sentenceMeanings:
      en: I can only find one shoe, where's the other?
      de: Ich finde nur einen Schuh, wo ist der andere?
      it: Trovo solo una scarpa, dov'è l'altra?
      fr: Je ne trouve qu'une chaussure, où est l'autre ?
  - id: caltschiel
    headword: caltschiel
    pos: noun
    gender: m
    plural: caltscheuls
    pronunciation: kəlˈtʃiəl
    meanings: { en: [sock, stocking], de: [Socke, Strumpf], it: [calzino, calza], fr: [chaussette, bas] }
    sentence: Cura che jeu lavel, maunca adina in caltschiel.
    sentenceMeanings:
      en: When I do the washing, there's always a sock missing.
      de: Wenn ich wasche, fehlt immer eine Socke.
      it: Quando faccio il bucato, manca sempre un calzino.
      fr: Quand je fais la lessive, il manque toujours une chaussette.
    irregularNote:
      en: "The vowel changes in the plural: *ils caltscheuls*."
      de: "In der Mehrzahl ändert sich der Vokal: *ils caltscheuls*."
      it: "Al plurale cambia la vocale: *ils caltscheuls*."
      fr: "La voyelle change au pluriel : *ils caltscheuls*."
    phrases:
      - rm: far caltschiel
        meanings:
          en: to knit
          de: stricken
          it: lavorare a maglia
          fr: tricoter
  - id: capiala
    headword: capiala
    pos: noun
    gender: f
    plural: capialas
    pronunciation: kəˈpjalə
    meanings: { en: [hat], de: [Hut], it: [cappello], fr: [chapeau] }
    sentence: Il tat aulza la capiala e salida la vischina.
    sentenceMeanings:
      en: Grandpa raises his hat and greets the neighbour.
      de: Der Grossvater hebt den Hut und grüsst die Nachbarin.
      it: Il nonno alza il cappello e saluta la vicina.
      fr: Grand-père lève son chapeau et salue la voisine.
  - id: capetscha
    headword: capetscha
    pos: noun
    gender: f
    plural: capetschas
    pronunciation: kəˈpetʃə
    meanings: { en: [cap, woolly hat], de: [Mütze, Kappe], it: [berretto], fr: [bonnet, casquette] }
    sentence: Il schaner mon jeu mai ord casa senza capetscha.
    sentenceMeanings:
      en: In January I never leave the house without a cap.
      de: Im Januar gehe ich nie ohne Mütze aus dem Haus.
      it: A gennaio non esco mai di casa senza berretto.
      fr: En janvier, je ne sors jamais de la maison sans bonnet.
  - id: von
    headword: von
    pos: noun
    gender: m
    plural: vons
    pronunciation: vɔn
    meanings: { en: [glove], de: [Handschuh], it: [guanto], fr: [gant] }
    sentence: Per schubergiar la tualetta portel jeu vons.
    sentenceForm: vons
    sentenceMeanings:
      en: I wear gloves to clean the toilet.
      de: Um die Toilette zu putzen, trage ich Handschuhe.
      it: Per pulire il gabinetto porto i guanti.
      fr: Pour nettoyer les toilettes, je porte des gants.
    evidence:
      gender: The learner's dictionary lists it in a masculine entry, in which only the Vallader word is marked as feminine.
  - id: tschenta
    headword: tschenta
    pos: noun
    gender: f
    plural: tschentas
    pronunciation: ˈtʃɛntə
    meanings: { en: [belt], de: [Gürtel, Gurt], it: [cintura], fr: [ceinture] }
    sentence: Senza tschenta piardel jeu las caultschas!
    sentenceMeanings:
      en: Without a belt my trousers will fall down!
      de: Ohne Gürtel verliere ich die Hose!
      it: Senza cintura perdo i pantaloni!
      fr: Sans ceinture, je perds mon pantalon !
  - id: egliers
    headword: egliers
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: əˈʎiərs
    meanings: { en: [glasses, spectacles], de: [Brille], it: [occhiali], fr: [lunettes] }
    sentence: Senza mes egliers vesel jeu nuot.
    sentenceMeanings:
      en: I can't see anything without my glasses.
      de: Ohne meine Brille sehe ich nichts.
      it: Senza i miei occhiali non vedo niente.
      fr: Sans mes lunettes, je ne vois rien.
  - id: ani
    headword: ani
    pos: noun
    gender: m
    plural: anials
    pronunciation: əˈni
    meanings: { en: [ring], de: [Ring], it: [anello], fr: [bague, anneau] }
    sentence: Reto vul maridar Nina e cumpra in ani.
    sentenceMeanings:
      en: Reto wants to marry Nina and is buying a ring.
      de: Reto will Nina heiraten und kauft einen Ring.
      it: Reto vuole sposare Nina e compra un anello.
      fr: Reto veut épouser Nina et achète une bague.
    irregularNote:
      en: "In the plural, *-i* becomes *-ials*: *ils anials*."
      de: "In der Mehrzahl wird *-i* zu *-ials*: *ils anials*."
      it: "Al plurale *-i* diventa *-ials*: *ils anials*."
      fr: "Au pluriel, *-i* devient *-ials* : *ils anials*."
  - id: nuv
    headword: nuv
    pos: noun
    gender: m
    plural: nuvs
    pronunciation: nuf
    meanings: { en: [button, knot], de: [Knopf, Knoten], it: [bottone, nodo], fr: [bouton, nœud] }
    sentence: Vid tia camischa maunca in nuv.
    sentenceMeanings:
      en: There's a button missing from your shirt.
      de: An deinem Hemd fehlt ein Knopf.
      it: Alla tua camicia manca un bottone.
      fr: Il manque un bouton à ta chemise.
  - id: launa
    headword: launa
    pos: noun
    gender: f
    pronunciation: ˈlawnə
    meanings: { en: [wool], de: [Wolle], it: [lana], fr: [laine] }
    sentence: La tatta drova launa per far in pullover.
    sentenceMeanings:
      en: Grandma needs wool to make a jumper.
      de: Die Grossmutter braucht Wolle, um einen Pullover zu stricken.
      it: Alla nonna serve della lana per fare un maglione.
      fr: Grand-mère a besoin de laine pour faire un pull.
note:
  kind: culture
  titles:
    en: Cloth from *Trun*
    de: Tuch aus *Trun*
    it: Il panno di *Trun*
    fr: Le drap de *Trun*
  body:
    en: For most of the twentieth century, the name *Trun* stood for woollen cloth. The village's cloth factory, founded in 1912, spun, wove and tailored, and its suits and uniforms were worn all over Switzerland. At its height it employed several hundred people, many of them women, in a valley with very little industry. Production ended in 2001.
    de: Fast das ganze zwanzigste Jahrhundert lang stand der Name *Trun* für Wolltuch. Die 1912 gegründete Tuchfabrik des Dorfes spann, wob und schneiderte, und ihre Anzüge und Uniformen wurden in der ganzen Schweiz getragen. In ihrer besten Zeit beschäftigte sie mehrere hundert Menschen, darunter viele Frauen, in einem Tal mit sehr wenig Industrie. 2001 endete die Produktion.
    it: Per quasi tutto il Novecento il nome *Trun* fu sinonimo di panno di lana. La fabbrica del paese, fondata nel 1912, filava, tesseva e confezionava, e i suoi abiti e le sue uniformi si portavano in tutta la Svizzera. Nei suoi anni migliori dava lavoro a centinaia di persone, tra cui molte donne, in una valle con pochissima industria. La produzione cessò nel 2001.
    fr: Pendant presque tout le vingtième siècle, le nom de *Trun* a évoqué le drap de laine. La fabrique du village, fondée en 1912, filait, tissait et confectionnait ; ses costumes et ses uniformes se portaient dans toute la Suisse. À son apogée, elle employait plusieurs centaines de personnes, dont beaucoup de femmes, dans une vallée très peu industrielle. La production a cessé en 2001.
  examples:
    - rm: Il manti da miu tat vegn da Trun.
      meanings:
        en: My grandfather's coat comes from Trun.
        de: Der Mantel meines Grossvaters kommt aus Trun.
        it: Il cappotto di mio nonno viene da Trun.
        fr: Le manteau de mon grand-père vient de Trun.
    - rm: Quellas caultschas ein da launa.
      meanings:
        en: These trousers are made of wool.
        de: Diese Hose ist aus Wolle.
        it: Questi pantaloni sono di lana.
        fr: Ce pantalon est en laine.
