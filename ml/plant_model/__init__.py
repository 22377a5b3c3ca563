"""Training, evaluation and export of Yardlapse's plant model."""
