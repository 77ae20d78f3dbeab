<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="description" content="{{ document.summary }}" />
    <title>{{ document.title }} · Baytain</title>
    <link rel="icon" href="static/logo-mark.svg" />
    <link rel="stylesheet" href="static/document.css" />
  </head>
  <body>
    <header>
      <div class="container">
        <div class="top-bar">
          <a class="wordmark" href="help?language={{ language }}" lang="en">
            <img src="static/logo-mark-white.svg" alt="" width="36" height="36" />Baytain
          </a>
          <nav class="languages" aria-label="{{ labels.language }}">
            {% for code, name in language_names.items() %}
            <a href="?language={{ code }}" lang="{{ code }}" aria-current="{{ (code == language) | lower }}">{{ name }}</a>
            {% endfor %}
          </nav>
        </div>
        <h1>{{ document.title }}</h1>
        <p>{{ document.summary }}</p>
      </div>
    </header>
    <div class="container columns">
      <main>
        {% for section in document.sections %}
        <section>
          <h2>{{ section.heading }}</h2>
          {% if section.paragraph %}<p>{{ section.paragraph }}</p>{% endif %}
          {% if section.items %}
          <ul>
            {% for item in section.items %}<li>{{ item }}</li>{% endfor %}
          </ul>
          {% endif %}
        </section>
        {% endfor %}
      </main>
      <aside>
        <section class="contact">
          <h2>{{ labels.contact }}</h2>
          <a href="mailto:{{ document.support_email }}" lang="en" dir="ltr">{{ document.support_email }}</a>
        </section>
        <nav aria-labelledby="other-documents">
          <h2 id="other-documents">{{ labels.other_documents }}</h2>
          {% for link in document.other_documents %}
          <a href="{{ link.slug }}?language={{ language }}">{{ link.title }}</a>
          {% endfor %}
        </nav>
      </aside>
    </div>
    <footer>
      <p>{{ labels.tagline }}</p>
      <p><bdi>{{ operator_name }}</bdi></p>
    </footer>
  </body>
</html>
