openapi: 3.1.0
info:
  title: Vidhivat catalog host
  version: 1.0.0
  description: >-
    Read-only catalog of poojas, mantras, texts and festivals. A request carries a path and nothing
    else. Audio fields are absent from an export, which is at version 0. Clients ignore fields and
    kinds that they do not know.
paths:
  /catalog/index:
    get:
      operationId: getIndex
      summary: Lists every item of the newest release.
      responses:
        '200':
          description: The index.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogIndex' }
        '503': { $ref: '#/components/responses/NoRelease' }
  /catalog/search-index:
    get:
      operationId: getSearchDocuments
      summary: Returns the searchable text of the catalog, so that search runs on the phone.
      responses:
        '200':
          description: The search documents.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchDocuments' }
        '503': { $ref: '#/components/responses/NoRelease' }
  /catalog/{kind}/{id}:
    get:
      operationId: getEntity
      summary: Returns one entity. The kinds `pooja` and `havan` share the Pooja schema.
      parameters:
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/Kind' } }
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The entity.
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/Pooja'
                  - $ref: '#/components/schemas/Mantra'
                  - $ref: '#/components/schemas/Text'
                  - $ref: '#/components/schemas/Festival'
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/NoRelease' }
  /audio/{name}:
    get:
      operationId: getAudio
      summary: Returns an immutable MP3, named by a hash of its inputs.
      parameters:
        - { name: name, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The whole clip.
          content:
            audio/mpeg: {}
        '206':
          description: The requested byte range.
          content:
            audio/mpeg: {}
        '404': { $ref: '#/components/responses/NotFound' }
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether a release is loaded.
      responses:
        '200':
          description: A release is loaded.
          content:
            text/plain:
              schema: { type: string }
        '503': { $ref: '#/components/responses/NoRelease' }
components:
  responses:
    NotFound:
      description: The path names nothing.
      content:
        text/plain:
          schema: { type: string }
    NoRelease:
      description: No release is loaded yet.
      content:
        text/plain:
          schema: { type: string }
  schemas:
    Kind:
      type: string
      enum: [pooja, havan, mantra, text, festival]
    PoojaCategory:
      type: string
      enum: [daily, weekly, festival, life_event, havan]
    TextCategory:
      type: string
      enum: [aarti, chalisa, shloka, stotram, katha, gita, other]
    OriginalLanguage:
      description: '`sa` is Sanskrit, transliterated as IAST. `hi` is Hindi, Awadhi or Braj, spelt as sung.'
      type: string
      enum: [sa, hi]
    TimeOfDay:
      type: string
      enum: [sunrise, morning, midday, afternoon, evening, midnight, moonrise, any]
    Occasion:
      type: string
      enum: [waking, bathing, study, meal, lamp, bedtime]
    StepType:
      type: string
      enum: [standard, sankalp, ahuti]
    VerseLabel:
      type: string
      enum: [doha, chaupai, soratha, chhand, refrain, viniyoga, dhyana, phalashruti]
    AudioSource:
      type: string
      enum: [recording, external_tts, espeak]
    EditionMatch:
      description: How much of the original was found in the editions.
      type: string
      enum: [all, some, none]
    IllustrationId:
      type: string
      enum: [bell, diya, flowers, havan-kund, incense, kalash, kids, mala, namaste, prasad, scripture, thali, tilak, water]
    EmblemId:
      type: string
      enum: [chandra, durga, ganesha, guru, hanuman, krishna, lakshmi, navagraha, om, rama, saraswati, shani, shiva, surya, tulsi, vishnu]
    LocalizedText:
      type: object
      required: [hi, en]
      properties:
        hi: { type: string }
        en: { type: string }
    Translation:
      description: A katha's paragraph has no `hi`, since its original is Hindi.
      type: object
      required: [en]
      properties:
        hi: { type: string }
        en: { type: string }
    LocalizedAudio:
      description: Clip paths by spoken language.
      type: object
      required: [hi, en]
      properties:
        hi: { type: string }
        en: { type: string }
    NamedReference:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
    AudioFile:
      type: object
      required: [path, bytes, md5, durationMs, audioSource]
      properties:
        path: { type: string, description: '`/audio/{name}`, with no host.' }
        bytes: { type: integer, format: int64 }
        md5: { type: string }
        durationMs: { type: integer }
        audioSource: { $ref: '#/components/schemas/AudioSource' }
    Provenance:
      type: object
      required: [editions, isAiWritten]
      properties:
        editions: { type: array, items: { $ref: '#/components/schemas/NamedReference' } }
        match: { $ref: '#/components/schemas/EditionMatch' }
        note: { $ref: '#/components/schemas/LocalizedText' }
        isAiWritten: { type: boolean, description: Applies to meanings and instructions. }
        reviewer: { type: string, description: Absent until a person has reviewed the item. }
    Deity:
      type: object
      required: [id, name, emblemId, aliases]
      properties:
        id: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        emblemId: { $ref: '#/components/schemas/EmblemId' }
        aliases: { type: array, items: { type: string } }
    CatalogIndex:
      type: object
      required: [version, items, deities]
      properties:
        version: { type: integer, format: int64 }
        items: { type: array, items: { $ref: '#/components/schemas/IndexItem' } }
        deities: { type: array, items: { $ref: '#/components/schemas/Deity' } }
    IndexItem:
      type: object
      required: [id, kind, version, bytes, title, deity]
      properties:
        id: { type: string, description: Unique across all kinds. }
        kind: { $ref: '#/components/schemas/Kind' }
        version: { type: integer, format: int64, description: The release in which the item last changed. }
        bytes:
          type: integer
          format: int64
          description: Size of a whole download, which is the entity, the texts that its steps name, and their clips.
        title: { $ref: '#/components/schemas/LocalizedText' }
        deity: { type: string }
        category: { type: string, description: A PoojaCategory or a TextCategory. }
        durationMin: { type: integer }
        weekday: { type: integer }
        festivalId: { type: string }
        isKids: { type: boolean }
        occasion: { $ref: '#/components/schemas/Occasion' }
        jaapEnabled: { type: boolean }
        firstLine: { type: string, description: Of a jaap mantra or of a text other than a katha. }
        chapterCount: { type: integer }
        verseCount: { type: integer }
    Word:
      type: object
      required: [word, meaning]
      properties:
        word: { type: string }
        meaning: { $ref: '#/components/schemas/LocalizedText' }
    Mantra:
      type: object
      required: [id, version, title, aliases, provenance, deity, language, original, transliteration, meaning, wordBreakdown, jaapEnabled]
      properties:
        id: { type: string }
        version: { type: integer, format: int64 }
        title: { $ref: '#/components/schemas/LocalizedText' }
        aliases: { type: array, items: { type: string } }
        provenance: { $ref: '#/components/schemas/Provenance' }
        deity: { type: string }
        language: { $ref: '#/components/schemas/OriginalLanguage' }
        original: { type: string, description: Lines separated by a line feed. }
        transliteration: { type: string, description: As many lines as `original`. }
        meaning: { $ref: '#/components/schemas/LocalizedText' }
        wordBreakdown: { type: array, items: { $ref: '#/components/schemas/Word' } }
        jaapEnabled: { type: boolean }
        audioUrl: { type: string }
        lineOffsetsMs: { $ref: '#/components/schemas/LineOffsetsMs' }
        audioFiles: { type: array, items: { $ref: '#/components/schemas/AudioFile' } }
    LineOffsetsMs:
      description: Where each line of `original` starts in the clip. The first is 0.
      type: array
      items: { type: integer }
    SamagriItem:
      type: object
      required: [id, name, quantity, isEssential]
      properties:
        id: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        quantity: { $ref: '#/components/schemas/LocalizedText' }
        isEssential: { type: boolean }
        substitute: { $ref: '#/components/schemas/LocalizedText' }
    SankalpPurpose:
      description: The Sanskrit clause that ends the sankalp.
      type: object
      required: [original, transliteration, meaning]
      properties:
        original: { type: string }
        transliteration: { type: string }
        meaning: { $ref: '#/components/schemas/LocalizedText' }
        audioUrl: { type: string }
    Step:
      type: object
      required: [id, order, type, title, illustrationId, instruction]
      properties:
        id: { type: string }
        order: { type: integer, description: One-based. }
        type: { $ref: '#/components/schemas/StepType' }
        title: { $ref: '#/components/schemas/LocalizedText' }
        illustrationId: { $ref: '#/components/schemas/IllustrationId' }
        instruction: { $ref: '#/components/schemas/LocalizedText' }
        mantraId: { type: string }
        repeatCount: { type: integer, description: How often the mantra is chanted. Absent means once. }
        textId: { type: string }
        pauseSec: { type: integer, description: Absent where the step must wait for the user. }
        ahutiTarget: { type: integer, description: Each line of the mantra that ends in स्वाहा is one ahuti. }
        isAhutiTargetAdjustable: { type: boolean }
        isSafetyCritical: { type: boolean, description: The instruction is given in full even to an experienced user. }
        audio: { $ref: '#/components/schemas/LocalizedAudio' }
        titleAudio: { $ref: '#/components/schemas/LocalizedAudio' }
    Pooja:
      description: A pooja or a havan. Only a havan's steps have `titleAudio`.
      type: object
      required: [id, version, title, aliases, provenance, category, deity, durationMin, timeOfDay, overview, samagri, steps, mantras]
      properties:
        id: { type: string }
        version: { type: integer, format: int64 }
        title: { $ref: '#/components/schemas/LocalizedText' }
        aliases: { type: array, items: { type: string } }
        provenance: { $ref: '#/components/schemas/Provenance' }
        category: { $ref: '#/components/schemas/PoojaCategory' }
        deity: { type: string }
        durationMin: { type: integer }
        timeOfDay: { $ref: '#/components/schemas/TimeOfDay' }
        weekday: { type: integer, minimum: 1, maximum: 7, description: 1 is Monday. }
        festivalId: { type: string }
        overview: { $ref: '#/components/schemas/LocalizedText' }
        sankalpPurpose: { $ref: '#/components/schemas/SankalpPurpose' }
        samagri: { type: array, items: { $ref: '#/components/schemas/SamagriItem' } }
        steps: { type: array, items: { $ref: '#/components/schemas/Step' } }
        mantras:
          description: The mantras that the steps name.
          type: array
          items: { $ref: '#/components/schemas/Mantra' }
        audioFiles:
          description: The clips of the steps, the sankalp purpose and the mantras, each once.
          type: array
          items: { $ref: '#/components/schemas/AudioFile' }
    Verse:
      description: A verse, or a katha's paragraph, which has `audio` in place of `audioUrl`, an empty transliteration and no words.
      type: object
      required: [number, language, original, transliteration, translations, words]
      properties:
        number: { type: integer, description: One-based within the chapter. }
        label: { $ref: '#/components/schemas/VerseLabel' }
        speaker: { $ref: '#/components/schemas/LocalizedText' }
        speakerLineIndex: { type: integer, description: The zero-based line that `speaker` begins. Absent means 0. }
        language: { $ref: '#/components/schemas/OriginalLanguage' }
        original: { type: string }
        transliteration: { type: string }
        translations:
          description: By translation id. `simple` is always present.
          type: object
          additionalProperties: { $ref: '#/components/schemas/Translation' }
        words: { type: array, items: { $ref: '#/components/schemas/Word' } }
        audioUrl: { type: string }
        lineOffsetsMs: { $ref: '#/components/schemas/LineOffsetsMs' }
        audio: { $ref: '#/components/schemas/LocalizedAudio' }
    Chapter:
      type: object
      required: [number, verses]
      properties:
        number: { type: integer, description: One-based. }
        sanskritName: { type: string }
        title: { $ref: '#/components/schemas/LocalizedText' }
        summary: { $ref: '#/components/schemas/LocalizedText' }
        verses: { type: array, items: { $ref: '#/components/schemas/Verse' } }
    Text:
      type: object
      required: [id, version, title, aliases, provenance, category, deity, isKids, introduction, translations, chapters]
      properties:
        id: { type: string }
        version: { type: integer, format: int64 }
        title: { $ref: '#/components/schemas/LocalizedText' }
        aliases: { type: array, items: { type: string } }
        provenance: { $ref: '#/components/schemas/Provenance' }
        category: { $ref: '#/components/schemas/TextCategory' }
        deity: { type: string }
        author: { $ref: '#/components/schemas/LocalizedText' }
        isKids: { type: boolean }
        occasion: { $ref: '#/components/schemas/Occasion' }
        introduction: { $ref: '#/components/schemas/LocalizedText' }
        translations:
          description: The translations that the verses have.
          type: array
          items: { $ref: '#/components/schemas/NamedReference' }
        chapters: { type: array, items: { $ref: '#/components/schemas/Chapter' } }
        audioFiles: { type: array, items: { $ref: '#/components/schemas/AudioFile' } }
    DayWindow:
      description: A part of the day, as docs/panchang.md defines it.
      type: string
      enum: [sunrise, purvahna, madhyahna, aparahna, sunset, pradosha, nishita, moonrise]
    TieBreak:
      type: string
      enum: [first, second, larger]
    DateRuleType:
      type: string
      enum: [tithi, solar]
    DateExceptionType:
      type: string
      enum: [ends_soon_after_sunrise, lasts_past_next_sunset, nakshatra_on_next_day, late_bhadra, skipped_dwadashi]
    DateException:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/DateExceptionType' }
        muhurtaCount: { type: integer, description: Required by `ends_soon_after_sunrise`; optional for `nakshatra_on_next_day`. }
        minuteCount: { type: integer, description: Required by `lasts_past_next_sunset`. }
        nakshatra: { type: integer, minimum: 1, maximum: 27, description: Required by `nakshatra_on_next_day`. }
        requiresLateStart:
          type: boolean
          description: For `nakshatra_on_next_day`, whether the tithi must begin after the first day's window has opened.
    DateRule:
      description: A `tithi` rule requires amantaMonth, tithi, window and tieBreak. A `solar` rule requires solarLongitude.
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/DateRuleType' }
        amantaMonth: { type: integer, minimum: 1, maximum: 12, description: 1 is Chaitra. }
        tithi: { type: integer, minimum: 1, maximum: 30, description: 16 to 30 are Krishna paksha. }
        window: { $ref: '#/components/schemas/DayWindow' }
        tieBreak: { $ref: '#/components/schemas/TieBreak' }
        exception: { $ref: '#/components/schemas/DateException' }
        solarLongitude: { type: integer, minimum: 0, maximum: 359, description: Sidereal degrees. }
        offsetDays: { type: integer, description: Added to the resulting date. }
    ChecklistItem:
      type: object
      required: [id, text]
      properties:
        id: { type: string }
        text: { $ref: '#/components/schemas/LocalizedText' }
    Festival:
      type: object
      required: [id, version, name, aliases, provenance, deity, isMajor, publishedDates, dateRule, significance, prepGuide, preparationChecklist]
      properties:
        id: { type: string }
        version: { type: integer, format: int64 }
        name: { $ref: '#/components/schemas/LocalizedText' }
        aliases: { type: array, items: { type: string } }
        provenance: { $ref: '#/components/schemas/Provenance' }
        deity: { type: string }
        illustrationId: { $ref: '#/components/schemas/IllustrationId' }
        isMajor: { type: boolean }
        publishedDates:
          description: Dates published for India, as YYYY-MM-DD, ascending. Some years are absent.
          type: array
          items: { type: string }
        dateRule: { $ref: '#/components/schemas/DateRule' }
        poojaWindow: { $ref: '#/components/schemas/DayWindow' }
        poojaId: { type: string }
        significance: { $ref: '#/components/schemas/LocalizedText' }
        prepGuide: { $ref: '#/components/schemas/LocalizedText' }
        preparationChecklist: { type: array, items: { $ref: '#/components/schemas/ChecklistItem' } }
        audioFiles: { type: array, items: { $ref: '#/components/schemas/AudioFile' } }
    SearchPassage:
      description: A verse, or a whole mantra as chapter 1, verse 1.
      type: object
      required: [chapter, verse, original, meanings]
      properties:
        chapter: { type: integer }
        verse: { type: integer }
        original: { type: string }
        transliteration: { type: string, description: Only where it is typed and so cannot be derived. }
        meanings: { type: array, items: { type: string }, description: "The `simple` meaning in each language, then on a first verse the names of its chapter." }
    SearchDocument:
      type: object
      required: [id, kind, title, aliases, deityNames, passages]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/Kind' }
        title: { $ref: '#/components/schemas/LocalizedText' }
        aliases: { type: array, items: { type: string }, description: A pooja's include the names and aliases of its festivals. }
        deityNames: { type: array, items: { type: string }, description: The deity's names and aliases. }
        jaapEnabled: { type: boolean }
        passages: { type: array, items: { $ref: '#/components/schemas/SearchPassage' } }
    SearchDocuments:
      description: One document for each pooja, havan, mantra and text.
      type: object
      required: [version, documents]
      properties:
        version: { type: integer, format: int64 }
        documents: { type: array, items: { $ref: '#/components/schemas/SearchDocument' } }
