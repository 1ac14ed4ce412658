# Prometheus alert rules. Name this file under `rule_files`, and scrape METRICS_PORT as the job
# "voicematch". With several servers each gives the same gauges, so the rules take their maximum.
groups:
  - name: voicematch
    rules:
      - alert: VoiceMatchDown
        expr: absent(up{job="voicematch"} == 1)
        for: 2m
        labels: { severity: critical }
        annotations:
          summary: No server answers, so nobody can call and no other alert can fire.

      - alert: VoiceMatchReportDueSoon
        expr: max(voicematch_oldest_open_report_age_seconds) > 72000
        labels: { severity: warning }
        annotations:
          summary: A report has under four of its 24 hours left. Open Profile, then Moderation.

      - alert: VoiceMatchReportOverdue
        expr: max(voicematch_oldest_open_report_age_seconds) > 86400
        labels: { severity: critical }
        annotations:
          summary: A report has waited longer than the 24 hours that the terms promise.

      - alert: VoiceMatchRelayDown
        expr: max by (instance) (voicematch_relay_up) == 0
        for: 1m
        labels: { severity: critical }
        annotations:
          summary: No relay address works, so members can't start a call. Run `voicematch doctor`.

      - alert: VoiceMatchRelayAddressDown
        expr: max by (url) (voicematch_relay_up) == 0
        for: 5m
        labels: { severity: warning }
        annotations:
          summary: The relay fails at {{ $labels.url }}. Run `voicematch doctor`.

      # A handful of calls says nothing about the relay.
      - alert: VoiceMatchCallsDropping
        expr: >
          (sum(increase(voicematch_calls_ended_total{reason="network"}[30m]))
            + sum(increase(voicematch_calls_ended_total{reason="never_connected"}[30m])))
            / (sum(increase(voicematch_calls_ended_total[30m])) >= 20) > 0.2
        for: 5m
        labels: { severity: warning }
        annotations:
          summary: Over a fifth of calls drop or never connect. Run `voicematch doctor`.
