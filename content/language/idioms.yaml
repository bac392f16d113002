intro:
  en: "Romansh has five regional written forms, called idioms, each with its own spelling, grammar and literature. They grew up in valleys divided by mountains and by faith, with no capital to set a standard. This course teaches Sursilvan, the most widely spoken; here it stands beside the other four, from west to east."
  de: "Das Rätoromanische hat fünf regionale Schriftsprachen, die Idiome, jede mit eigener Rechtschreibung, Grammatik und Literatur. Sie entstanden in Tälern, die Berge und Konfessionen voneinander trennten und denen keine Hauptstadt eine Norm vorgab. In diesem Kurs lernst du Sursilvan, das meistgesprochene Idiom; hier steht es neben den anderen vier, von West nach Ost."
  it: "Il romancio ha cinque varietà scritte regionali, dette idiomi, ognuna con ortografia, grammatica e letteratura proprie. Sono nate in valli divise dai monti e dalle confessioni, senza una capitale che dettasse la norma. In questo corso impari il sursilvano, il più parlato; qui lo trovi accanto agli altri quattro, da ovest a est."
  fr: "Le romanche compte cinq variétés écrites régionales, appelées idiomes, chacune avec son orthographe, sa grammaire et sa littérature. Elles sont nées dans des vallées séparées par les montagnes et les confessions, sans capitale pour fixer une norme. Ce cours vous enseigne le sursilvan, le plus parlé ; le voici à côté des quatre autres, d'ouest en est."

idioms:
  - id: sursilvan
    name: Sursilvan
    region:
      en: "The Surselva: the Anterior Rhine and its side valleys, around Ilanz and Disentis"
      de: "Die Surselva: das Vorderrheintal mit seinen Seitentälern, um Ilanz und Disentis"
      it: "La Surselva: il Reno Anteriore e le sue valli laterali, intorno a Ilanz e Disentis"
      fr: "La Surselva : le Rhin antérieur et ses vallées latérales, autour d'Ilanz et de Disentis"
  - id: sutsilvan
    name: Sutsilvan
    region:
      en: "The valley of the Posterior Rhine, today mainly the Schams"
      de: "Das Hinterrheintal, heute vor allem das Schams"
      it: "La valle del Reno Posteriore, oggi soprattutto la Val Schons"
      fr: "La vallée du Rhin postérieur, aujourd'hui surtout le Schams"
  - id: surmiran
    name: Surmiran
    region:
      en: "The Albula valley and the Surses, around Savognin"
      de: "Das Albulatal und das Oberhalbstein, um Savognin"
      it: "La valle dell'Albula e il Surses, intorno a Savognin"
      fr: "La vallée de l'Albula et le Surses, autour de Savognin"
  - id: puter
    name: Puter
    region:
      en: "The Upper Engadine, around Samedan and Zuoz"
      de: "Das Oberengadin, um Samedan und Zuoz"
      it: "L'Alta Engadina, intorno a Samedan e Zuoz"
      fr: "La Haute-Engadine, autour de Samedan et de Zuoz"
  - id: vallader
    name: Vallader
    region:
      en: "The Lower Engadine, around Scuol, and the Val Müstair"
      de: "Das Unterengadin, um Scuol, und das Münstertal"
      it: "La Bassa Engadina, intorno a Scuol, e la Val Monastero"
      fr: "La Basse-Engadine, autour de Scuol, et le val Müstair"

rows:
  - conceptId: romansh
    meanings: { en: Romansh, de: Romanisch, it: romancio, fr: romanche }
    forms: { sursilvan: romontsch, sutsilvan: rumàntsch, surmiran: rumantsch, puter: rumauntsch, vallader: rumantsch }
  - conceptId: i
    meanings: { en: I, de: ich, it: io, fr: je }
    forms: { sursilvan: jeu, sutsilvan: jou, surmiran: ia, puter: eau, vallader: eu }
  - conceptId: not
    meanings: { en: not, de: nicht, it: non, fr: ne… pas }
    forms: { sursilvan: buca, sutsilvan: betga, surmiran: betg, puter: nu, vallader: nu }
  - conceptId: much
    meanings: { en: much, de: viel, it: molto, fr: beaucoup }
    forms: { sursilvan: bia, sutsilvan: blear, surmiran: bler, puter: bger, vallader: bler }
  - conceptId: five
    meanings: { en: five, de: fünf, it: cinque, fr: cinq }
    forms: { sursilvan: tschun, sutsilvan: tschentg, surmiran: tschintg, puter: tschinch, vallader: tschinch }
  - conceptId: house
    meanings: { en: house, de: Haus, it: casa, fr: maison }
    forms: { sursilvan: casa, sutsilvan: tgea, surmiran: tgesa, puter: chesa, vallader: chasa }
  - conceptId: town
    meanings: { en: town, de: Stadt, it: città, fr: ville }
    forms: { sursilvan: marcau, sutsilvan: martgieu, surmiran: martgea, puter: cited, vallader: cità }
  - conceptId: school
    meanings: { en: school, de: Schule, it: scuola, fr: école }
    forms: { sursilvan: scola, sutsilvan: scola, surmiran: scola, puter: scoula, vallader: scoula }
  - conceptId: church
    meanings: { en: church, de: Kirche, it: chiesa, fr: église }
    forms: { sursilvan: baselgia, sutsilvan: baselgia, surmiran: baselgia, puter: baselgia, vallader: baselgia }
  - conceptId: child
    meanings: { en: child, de: Kind, it: bambino, fr: enfant }
    forms: { sursilvan: affon, sutsilvan: unfànt, surmiran: unfant, puter: iffaunt, vallader: uffant }
  - conceptId: bread
    meanings: { en: bread, de: Brot, it: pane, fr: pain }
    forms: { sursilvan: paun, sutsilvan: pàn, surmiran: pang, puter: paun, vallader: pan }
  - conceptId: milk
    meanings: { en: milk, de: Milch, it: latte, fr: lait }
    forms: { sursilvan: latg, sutsilvan: latg, surmiran: latg, puter: lat, vallader: lat }
  - conceptId: butter
    meanings: { en: butter, de: Butter, it: burro, fr: beurre }
    forms: { sursilvan: pischada, sutsilvan: paintg, surmiran: pantg, puter: painch, vallader: painch }
  - conceptId: cheese
    meanings: { en: cheese, de: Käse, it: formaggio, fr: fromage }
    forms: { sursilvan: caschiel, sutsilvan: caschiel, surmiran: caschiel, puter: chaschöl, vallader: chaschöl }
  - conceptId: egg
    meanings: { en: egg, de: Ei, it: uovo, fr: œuf }
    forms: { sursilvan: iev, sutsilvan: ov, surmiran: ov, puter: öv, vallader: öv }
  - conceptId: potato
    meanings: { en: potato, de: Kartoffel, it: patata, fr: pomme de terre }
    forms: { sursilvan: truffel, sutsilvan: hardefel, surmiran: tiffel, puter: ardöffel, vallader: mailinterra }
  - conceptId: water
    meanings: { en: water, de: Wasser, it: acqua, fr: eau }
    forms: { sursilvan: aua, sutsilvan: aua, surmiran: ava, puter: ova, vallader: aua }
  - conceptId: fire
    meanings: { en: fire, de: Feuer, it: fuoco, fr: feu }
    forms: { sursilvan: fiug, sutsilvan: fiac, surmiran: fi, puter: fö, vallader: fö }
  - conceptId: snow
    meanings: { en: snow, de: Schnee, it: neve, fr: neige }
    forms: { sursilvan: neiv, sutsilvan: nev, surmiran: neiv, puter: naiv, vallader: naiv }
  - conceptId: sun
    meanings: { en: sun, de: Sonne, it: sole, fr: soleil }
    forms: { sursilvan: sulegl, sutsilvan: sulegl, surmiran: suglegl, puter: sulagl, vallader: sulai }
  - conceptId: moon
    meanings: { en: moon, de: Mond, it: luna, fr: lune }
    forms: { sursilvan: glina, sutsilvan: gliegna, surmiran: gligna, puter: glüna, vallader: glüna }
  - conceptId: forest
    meanings: { en: forest, de: Wald, it: bosco, fr: forêt }
    forms: { sursilvan: uaul, sutsilvan: gòld, surmiran: gôt, puter: god, vallader: god }
  - conceptId: stone
    meanings: { en: stone, de: Stein, it: sasso, fr: pierre }
    forms: { sursilvan: crap, sutsilvan: crap, surmiran: crap, puter: crap, vallader: crap }
  - conceptId: dog
    meanings: { en: dog, de: Hund, it: cane, fr: chien }
    forms: { sursilvan: tgaun, sutsilvan: tgàn, surmiran: tgang, puter: chaun, vallader: chan }
  - conceptId: cow
    meanings: { en: cow, de: Kuh, it: mucca, fr: vache }
    forms: { sursilvan: vacca, sutsilvan: vatga, surmiran: vatga, puter: vacha, vallader: vacha }
  - conceptId: goat
    meanings: { en: goat, de: Ziege, it: capra, fr: chèvre }
    forms: { sursilvan: caura, sutsilvan: tgora, surmiran: tgora, puter: chevra, vallader: chavra }
  - conceptId: today
    meanings: { en: today, de: heute, it: oggi, fr: aujourd'hui }
    forms: { sursilvan: oz, sutsilvan: oz, surmiran: oz, puter: hoz, vallader: hoz }
  - conceptId: night
    meanings: { en: night, de: Nacht, it: notte, fr: nuit }
    forms: { sursilvan: notg, sutsilvan: notg, surmiran: notg, puter: not, vallader: not }
  - conceptId: week
    meanings: { en: week, de: Woche, it: settimana, fr: semaine }
    forms: { sursilvan: jamna, sutsilvan: eanda, surmiran: emda, puter: eivna, vallader: eivna }
  - conceptId: wednesday
    meanings: { en: Wednesday, de: Mittwoch, it: mercoledì, fr: mercredi }
    forms: { sursilvan: mesjamna, sutsilvan: measeanda, surmiran: mesemda, puter: marculdi, vallader: marcurdi }
  - conceptId: summer
    meanings: { en: summer, de: Sommer, it: estate, fr: été }
    forms: { sursilvan: stad, sutsilvan: stad, surmiran: stad, puter: sted, vallader: stà }
  - conceptId: white
    meanings: { en: white, de: weiss, it: bianco, fr: blanc }
    forms: { sursilvan: alv, sutsilvan: alv, surmiran: alv, puter: alv, vallader: alb }
  - conceptId: red
    meanings: { en: red, de: rot, it: rosso, fr: rouge }
    forms: { sursilvan: tgietschen, sutsilvan: cotschen, surmiran: cotschen, puter: cotschen, vallader: cotschen }
  - conceptId: yellow
    meanings: { en: yellow, de: gelb, it: giallo, fr: jaune }
    forms: { sursilvan: mellen, sutsilvan: melen, surmiran: mellen, puter: mellan, vallader: gelg }
  - conceptId: small
    meanings: { en: small, de: klein, it: piccolo, fr: petit }
    forms: { sursilvan: pign, sutsilvan: pintg, surmiran: pitschen, puter: pitschen, vallader: pitschen }
  - conceptId: warm
    meanings: { en: warm, de: warm, it: caldo, fr: chaud }
    forms: { sursilvan: cauld, sutsilvan: tgòld, surmiran: tgod, puter: chod, vallader: chod }
