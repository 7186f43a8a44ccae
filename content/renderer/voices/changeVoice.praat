form Change the formants and pitch of a voice
    sentence Directory
    positive Formant_ratio 1
    positive Pitch_ratio 1
    positive Pitch_range 1
    positive Pitch_floor_hz 75
    positive Pitch_ceiling_hz 600
endform

random_initializeWithSeedUnsafelyButPredictably (1)
sound = Read from file: directory$ + "/source.wav"
pitch = To Pitch: 0.01, pitch_floor_hz, pitch_ceiling_hz
median_hz = Get quantile: 0, 0, 0.5, "Hertz"

selectObject: sound, pitch
Change gender: formant_ratio, median_hz * pitch_ratio, pitch_range, 1
Scale peak: 0.9
Save as WAV file: directory$ + "/output.wav"
