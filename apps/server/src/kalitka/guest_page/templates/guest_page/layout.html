<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <meta name="format-detection" content="telephone=no, address=no">
    <meta name="theme-color" content="#FFF8F6" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#0B1727" media="(prefers-color-scheme: dark)">
    {#- Without a description, a messenger's link preview would quote the door code. #}
    <meta name="description" property="og:description" content="{{ texts.description }}">
    <meta property="og:title" content="{{ texts.title }}">
    <meta property="og:site_name" content="{{ texts.product_name }}">
    <link rel="icon" href="data:,">
    <title>{{ texts.title }} · {{ texts.product_name }}</title>
    <style nonce="{{ nonce }}">
      {% include "guest_page/layout.css" %}
      {% block styles %}{% endblock %}
    </style>
  </head>
  <body>
    <header>
      <svg class="logo" viewBox="0 0 100 100" aria-hidden="true">
        <path fill-rule="evenodd" d="M24 46a26 26 0 0 1 9-19.7q3-2.3 3 1.7v48q0 3-3 3h-6q-3 0-3-3zM76 46a26 26 0 0 0-9-19.7q-3-2.3-3 1.7v48q0 3 3 3h6q3 0 3-3zM40 24.5q0-2.7 3-3.5a26 26 0 0 1 14 0q3 .8 3 3.5V76q0 3-3 3H43q-3 0-3-3zM47.8 52.5 46.5 61h7l-1.3-8.5a5 5 0 1 0-4.4 0z"/>
      </svg>
      <p class="brand">
        <span class="overline">{{ texts.product_name }}</span>
        <strong>{{ texts.title }}</strong>
      </p>
      {%- set other_language = "en" if language == "ru" else "ru" %}
      <a class="language" href="?lang={{ other_language }}" lang="{{ other_language }}"
        aria-label="{{ texts.other_language_name }}">{{ other_language | upper }}</a>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
