{% macro activity_label(activity_id) %}
  {% if activity_id in activities %}
    <span class="activity {{ activities[activity_id].area }}">{{ activities[activity_id].title }}</span>
  {% endif %}
{% endmacro %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ child.name }}’s journal</title>
  <style>{% include "journal.css" %}</style>
</head>
<body>
  <header class="cover">
    <p class="cover-label">The journal of</p>
    <h1 dir="auto">{{ child.name }}</h1>
    <p>Born {{ child.birth_date | format_date }}</p>
    {% include "cover.svg" %}
    <p>
      {% if note_count %}
        {{ note_count | format_count("note") }}
        {% if photo_count %}and {{ photo_count | format_count("photo") }} {% endif %}
        kept by the family
      {% else %}
        The first note is still to come.
      {% endif %}
    </p>
    <p class="cover-brand">Little Shelf</p>
  </header>

  <main>
    {% for entry in timeline %}
      {% set day = entry.local_time.date() %}
      {% set record = entry.record %}
      {% set is_new_day = loop.first or loop.previtem.local_time.date() != day %}
      {% if loop.changed(day.year, day.month) %}
        <h2>{{ day.strftime("%B %Y") }} <small>{{ day | format_age(child.birth_date) }}</small></h2>
      {% endif %}
      <article class="entry{{ ' new-day' if is_new_day else '' }}">
        {# Every entry has its date, because any of them can start a printed page. #}
        <time datetime="{{ day }}"><b>{{ day.day }}</b> {{ day.strftime("%a") }}</time>
        <div class="{{ entry.kind }}">
          {% if entry.kind == "note" %}
            {% set photo_path = record | find_photo_path(photo_paths) %}
            {% if photo_path %}
              <img src="{{ photo_path }}" alt="Photo from {{ day | format_date }}">
            {% endif %}
            <p class="text" dir="auto">{{ record.note }}</p>
            <p class="byline">
              <bdi>{{ member_names.get(record.author_id, "Former member") }}</bdi>
              {{ activity_label(record.activity_id) }}
            </p>
          {% elif entry.kind == "finished" %}
            <p class="byline">Finished on the shelf {{ activity_label(record.activity_id) }}</p>
          {% else %}
            <h3>Looking back on the week</h3>
            <p class="text" dir="auto">{{ record.text }}</p>
          {% endif %}
        </div>
      </article>
    {% endfor %}

    {% if growth_records %}
      {% include "growth.html" %}
    {% endif %}
  </main>
</body>
</html>
