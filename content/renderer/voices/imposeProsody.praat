form Replace the pitch and timing of a sound by overlap-add
    sentence Directory
    positive Sample_rate_hz 32000
    positive Pitch_floor_hz 75
    positive Pitch_ceiling_hz 600
endform

random_initializeWithSeedUnsafelyButPredictably (1)
sound = Read Sound from raw 16-bit Little Endian file: directory$ + "/source.pcm"
Override sampling frequency: sample_rate_hz

# The silence and voicing thresholds are below the defaults, so that weak vowel endings are voiced.
pitch = To Pitch (ac): 0.005, pitch_floor_hz, 15, "no", 0.01, 0.35, 0.01, 0.35, 0.14, pitch_ceiling_hz
selectObject: sound, pitch
manipulation = To Manipulation

Read from file: directory$ + "/target.PitchTier"
plusObject: manipulation
Replace pitch tier

Read from file: directory$ + "/target.DurationTier"
plusObject: manipulation
Replace duration tier

selectObject: manipulation
Get resynthesis (overlap-add)
Scale peak: 0.9
Save as WAV file: directory$ + "/output.wav"
